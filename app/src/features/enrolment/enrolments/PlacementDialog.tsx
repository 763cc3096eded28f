import type { EnrolmentTerms, GroupSummary } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/overlay/Dialog';
import { showToast } from '../../../ui/overlay/overlayStore';
import { Text } from '../../../ui/Text';
import { useEnrolmentMessages } from '../messages';
import { useOpenGroupsMessages } from '../openGroups/messages';
import { EnrolmentTermsDialog } from '../terms/EnrolmentTermsDialog';
import { useRequestEnrolment } from '../useRequestEnrolment';

interface PlacementDialogProps {
  childId: string;
  group: GroupSummary;
  onClose: () => void;
}

/** Enrols a child without a request, or offers the waiting list of a full group. Admins only. */
export function PlacementDialog({ childId, group, onClose }: PlacementDialogProps): ReactElement {
  const t = useEnrolmentMessages();
  const groupsText = useOpenGroupsMessages();
  const write = useApiWrite();
  const requestEnrolment = useRequestEnrolment();
  const { id: groupId, name: groupName } = group;

  async function placeChild(terms: EnrolmentTerms): Promise<void> {
    await write('placeChild', { childId, groupId, ...terms });
    showToast(t('enrolled', { groupName }));
  }

  async function joinWaitingList(): Promise<void> {
    await requestEnrolment(childId, groupId);
    onClose();
  }

  if (group.enrolledCount >= group.capacity) {
    return (
      <Dialog
        title={t('groupFullTitle', { groupName })}
        onClose={onClose}
        footer={<Button variant="filled" label={groupsText('joinWaitingList')} onPress={joinWaitingList} />}
      >
        <Text>{t('groupFullMessage')}</Text>
      </Dialog>
    );
  }
  return (
    <EnrolmentTermsDialog
      title={groupName}
      submitLabel={t('enrol')}
      applicant={{ childId, groupId, discountPercent: null, discountAmount: null }}
      aheadCount={group.waitingCount}
      freeCount={group.capacity - group.enrolledCount}
      onSubmit={placeChild}
      onClose={onClose}
    />
  );
}
