import type { ManagedClass } from '@attendance/contract';
import Gift from 'lucide-react-native/icons/gift';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { ActionMenu } from '../../../ui/overlay/ActionMenu';
import { useDeletionConfirmation } from '../../../ui/overlay/useDeletionConfirmation';
import { useGrantMakeups } from '../../makeups/useGrantMakeups';
import { useEditingMessages } from './messages';

export function ClassMenu({ item }: { item: ManagedClass }): ReactElement {
  const t = useEditingMessages();
  const requestDeletionConfirmation = useDeletionConfirmation();
  const write = useApiWrite();
  const grantMakeups = useGrantMakeups();
  const { goBack } = useScreenNavigation();

  async function confirmDeletion(): Promise<void> {
    if (await requestDeletionConfirmation(t('deleteClassTitle'), t('deleteClassMessage'))) {
      await write('deleteClass', { classId: item.id });
      goBack();
    }
  }

  return (
    <ActionMenu
      title={item.groupName}
      actions={[
        { label: t('grantMakeups'), icon: Gift, onPress: () => grantMakeups(item.id) },
        item.canDelete && {
          label: t('deleteClass'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
