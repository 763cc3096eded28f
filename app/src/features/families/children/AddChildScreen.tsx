import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useScreenParams } from '../../../navigation/useScreenNavigation';
import { QueryStatusScreen } from '../../../ui/screen/QueryStatusScreen';
import { NEW_GUARDIAN, toGuardianChoice } from '../guardians/guardianChoice';
import { useFamiliesMessages } from '../messages';
import { AddChildForm } from './AddChildForm';

/** Only this guardian is preselected: the other guardians of their children may not be the sibling's. */
function AddSiblingForm({ guardianId }: { guardianId: string }): ReactElement {
  const t = useFamiliesMessages();
  const query = useApiQuery('getFamily', { guardianId });
  if (query.data) {
    return <AddChildForm primaryGuardian={toGuardianChoice(query.data.guardian)} />;
  }
  return <QueryStatusScreen title={t('addChild')} query={query} />;
}

export function AddChildScreen(): ReactElement {
  const { guardianId, groupId } = useScreenParams<'AddChild'>();
  return guardianId ? (
    <AddSiblingForm guardianId={guardianId} />
  ) : (
    <AddChildForm primaryGuardian={NEW_GUARDIAN} groupId={groupId} />
  );
}
