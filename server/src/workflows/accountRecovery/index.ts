import { routes } from '@attendance/contract';
import type { Feature } from '../../core/feature';
import { implementPublicRoute } from '../../core/http/implementRoute';
import { resetPassword } from './resetPassword';

export const accountRecoveryWorkflow: Feature = {
  routes: [
    implementPublicRoute(routes.resetPassword, ({ input }, services) => resetPassword(services, input)),
  ],
};
