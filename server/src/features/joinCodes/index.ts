import type { Feature } from '../../core/feature';
import { joinCodesRoutes } from './routes';

export { findJoinCode } from './findJoinCode';
export { findSchoolIdByCode, redeemJoinCode } from './redeemJoinCode';

export const joinCodesFeature: Feature = { routes: joinCodesRoutes };
