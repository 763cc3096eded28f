import type { Feature } from '../../core/feature';
import { authRoutes } from './routes';
import { deleteExpiredTokensSweep } from './sessions';

export { assertUncommonPassword } from './commonPasswords';
export { hashPassword, storePasswordHash, verifyPassword } from './passwords';

export const authFeature: Feature = { routes: authRoutes, sweeps: [deleteExpiredTokensSweep] };
