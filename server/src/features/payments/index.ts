import type { Feature } from '../../core/feature';
import { recheckPaymentsSweep } from './recheckSweep';
import { paymentsRoutes } from './routes';

export const paymentsFeature: Feature = { routes: paymentsRoutes, sweeps: [recheckPaymentsSweep] };
