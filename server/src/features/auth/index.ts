import type { Feature } from '../../core/feature';
import { sendPasswordResetJob } from './passwordResets';
import { authRoutes } from './routes';
import { deleteExpiredTokensSweep } from './sessions';

export { redeemPasswordReset, requestPasswordReset } from './passwordResets';
export { confirmPassword, hashPassword, storePasswordHash } from './passwords';
export { registerUser } from './registerUser';
export { replacePassword } from './replacePassword';
export { resetUnusedProfile } from './resetUnusedProfile';
export { revokeSession } from './sessions';

export const authFeature: Feature = {
  routes: authRoutes,
  jobs: [sendPasswordResetJob],
  sweeps: [deleteExpiredTokensSweep],
};
