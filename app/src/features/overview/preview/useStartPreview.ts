import { useApiWrite } from '../../../api/useApiWrite';
import { useServices } from '../../../services';

/** Returns a function that records the preview in the audit log and then switches the app to it. */
export function useStartPreview(): (guardian: { id: string; name: string }) => Promise<void> {
  const { session } = useServices();
  const write = useApiWrite();
  return async ({ id: guardianId, name: guardianName }) => {
    await write('startGuardianPreview', { guardianId });
    session.setPreview({ guardianId, guardianName });
  };
}
