import { useApiQuery } from '../../api/useApiQuery';
import { useAudience } from '../../session/useSession';
import { useTeacherRostersQuery } from './rosterQueries';

/** Keeps the schedule and the teacher's rosters on the device, whichever screen is open. */
export function OfflinePrefetch(): null {
  const audience = useAudience();
  useTeacherRostersQuery();
  useApiQuery('getTeacherSchedule', {}, { isPersisted: true, isEnabled: audience === 'teacher' });
  useApiQuery('getGuardianSchedule', {}, { isPersisted: true, isEnabled: audience === 'guardian' });
  return null;
}
