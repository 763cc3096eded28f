import { fileURLToPath } from 'node:url';

// Both src/ and dist/ are direct children of the server directory, so these hold in either.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../app/dist', import.meta.url));
