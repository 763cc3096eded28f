import type { GroupDetail } from '@attendance/contract';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { IconButton } from '../../ui/Button';
import { ActionMenu } from '../../ui/overlay/ActionMenu';
import { requestConfirmation } from '../../ui/overlay/overlayStore';
import { useDeletionConfirmation } from '../../ui/overlay/useDeletionConfirmation';
import { GroupFormDialog } from './GroupFormDialog';
import { useGroupsMessages } from './messages';

export function GroupActions({ group }: { group: GroupDetail }): ReactElement {
  const t = useGroupsMessages();
  const common = useCommonMessages();
  const requestDeletionConfirmation = useDeletionConfirmation();
  const write = useApiWrite();
  const { goBack } = useScreenNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const { id: groupId, name } = group;

  async function confirmArchiving(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('archiveTitle', { name }),
      message: t('archiveMessage'),
      confirmLabel: common('archive'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write('archiveGroup', { groupId });
    }
  }

  async function confirmDeletion(): Promise<void> {
    if (await requestDeletionConfirmation(common('deleteTitle', { name }))) {
      await write('deleteGroup', { groupId });
      goBack();
    }
  }

  return (
    <>
      <IconButton icon={Pencil} label={t('editGroup')} onPress={() => setIsEditing(true)} />
      <ActionMenu
        title={name}
        actions={[
          { label: common('archive'), icon: Archive, onPress: confirmArchiving },
          group.isDeletable && {
            label: common('delete'),
            icon: Trash,
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      {isEditing && <GroupFormDialog group={group} onClose={() => setIsEditing(false)} />}
    </>
  );
}
