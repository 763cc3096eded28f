import type { Feature } from '../../core/feature';
import { bankStatementsRoutes } from './routes';

export { createNameMatcher } from './matching/textKeys';
export { anonymiseMatchingTransfers, anonymiseTransfers, listGuardianTransfers } from './personalData';

export const bankStatementsFeature: Feature = { routes: bankStatementsRoutes };
