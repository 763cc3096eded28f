import type { ChildProfile } from '@attendance/contract';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { useAudience } from '../../../session/useSession';
import { IconButton } from '../../../ui/Button';
import { ActionMenu } from '../../../ui/overlay/ActionMenu';
import { requestConfirmation } from '../../../ui/overlay/overlayStore';
import { useDeletionConfirmation } from '../../../ui/overlay/useDeletionConfirmation';
import { useFamiliesMessages } from '../messages';
import { EditChildDialog } from './EditChildDialog';

export function ChildActions({ child }: { child: ChildProfile }): ReactElement {
  const t = useFamiliesMessages();
  const common = useCommonMessages();
  const requestDeletionConfirmation = useDeletionConfirmation();
  const write = useApiWrite();
  const { goBack } = useScreenNavigation();
  const isArchivable = useAudience() === 'admin' && !child.isArchived;
  const [isEditing, setIsEditing] = useState(false);
  const { id: childId, name } = child;

  async function confirmArchiving(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('archiveChildTitle', { name }),
      message: t('archiveChildMessage'),
      confirmLabel: common('archive'),
    });
    if (isConfirmed) {
      await write('archiveChild', { childId });
    }
  }

  async function confirmDeletion(): Promise<void> {
    if (await requestDeletionConfirmation(t('deleteChildTitle', { name }))) {
      await write('deleteChild', { childId });
      goBack();
    }
  }

  return (
    <>
      <IconButton icon={Pencil} label={t('editChild')} onPress={() => setIsEditing(true)} />
      {(isArchivable || child.isDeletable) && (
        <ActionMenu
          title={name}
          actions={[
            isArchivable && { label: common('archive'), icon: Archive, onPress: confirmArchiving },
            child.isDeletable && {
              label: common('delete'),
              icon: Trash,
              isDestructive: true,
              onPress: confirmDeletion,
            },
          ]}
        />
      )}
      {isEditing && <EditChildDialog child={child} onClose={() => setIsEditing(false)} />}
    </>
  );
}
