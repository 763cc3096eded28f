import { useApiWrite } from '../../api/useApiWrite';
import { useMembershipEntry } from '../auth/useMembershipEntry';

export function useJoinSchool(): (code: string) => Promise<void> {
  const write = useApiWrite();
  const enterMembership = useMembershipEntry();
  return async (code) => enterMembership(await write('joinSchool', { code }));
}
