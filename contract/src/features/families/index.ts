import { childRoutes } from './childRoutes';
import { guardianRoutes } from './guardianRoutes';

export * from './inputs';
export * from './shapes';

export const familiesErrors = {
  child_already_added: 409,
  child_limit_reached: 409,
  child_is_enrolled: 409,
  child_has_history: 409,
  guardian_limit_reached: 409,
  guardian_is_primary: 409,
  guardian_has_login: 409,
  guardian_has_linked_children: 409,
  family_has_balance: 409,
  family_is_archived: 409,
} as const;

export const familiesRoutes = { ...childRoutes, ...guardianRoutes };
