import type { Feature } from '../../core/feature';
import { bankStatementsRoutes } from './routes';

export { anonymiseTransfers, listGuardianTransfers } from './personalData';

export const bankStatementsFeature: Feature = { routes: bankStatementsRoutes };
