import type { Feature } from '../../core/feature';
import { privacyRoutes } from './routes';

export { isFromVerifiedAddress } from './verifiedAddresses';

export const privacyFeature: Feature = { routes: privacyRoutes };
