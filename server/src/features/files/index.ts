import type { Feature } from '../../core/feature';
import { filesRoutes } from './routes';
import { deleteUnattachedFilesSweep } from './storedFiles';

export { signFilePath } from './signedPaths';
export { attachFile, deleteFile, storeFile } from './storedFiles';

export const filesFeature: Feature = { routes: filesRoutes, sweeps: [deleteUnattachedFilesSweep] };
