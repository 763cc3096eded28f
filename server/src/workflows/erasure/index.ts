import type { Feature } from '../../core/feature';
import { eraseSchoolJob } from './deleteSchool';
import { erasureRoutes } from './routes';
import { unlinkAccountJob } from './unlinkAccount';

export { deleteAccount } from './deleteAccount';

/** Unlike other workflows, this one writes to features' tables itself, so that one directory lists all that is erased. */
export const erasureWorkflow: Feature = { routes: erasureRoutes, jobs: [eraseSchoolJob, unlinkAccountJob] };
