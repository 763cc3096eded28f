import type { Feature } from '../../core/feature';
import { attendanceRoutes } from './routes';
import { deleteOldBatchesSweep } from './saveMarks';

export { reconcileChildAttendance, reconcileMovedClasses } from './reconcile';
export { deleteAbsenceReport, storeAbsenceReports } from './reports';

export const attendanceFeature: Feature = { routes: attendanceRoutes, sweeps: [deleteOldBatchesSweep] };
