import type { Feature } from '../../core/feature';
import { automaticBillingSweep } from './automaticBilling';
import { tuitionRoutes } from './routes';

export { runMonthlyBilling } from './monthlyBilling';

export const tuitionFeature: Feature = { routes: tuitionRoutes, sweeps: [automaticBillingSweep] };
