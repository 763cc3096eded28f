import type { Post } from '@attendance/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { ActionMenu } from '../../ui/overlay/ActionMenu';
import { requestConfirmation } from '../../ui/overlay/overlayStore';
import { usePostsMessages } from './messages';

export function PostMenu({ post }: { post: Post }): ReactElement {
  const t = usePostsMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const { openScreen } = useScreenNavigation();

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('withdrawTitle'),
      message: t('withdrawMessage'),
      confirmLabel: t('withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write('withdrawPost', { postId: post.id });
    }
  }

  return (
    <ActionMenu
      title={post.title}
      actions={[
        { label: common('edit'), icon: Pencil, onPress: () => openScreen('EditPost', { postId: post.id }) },
        { label: t('withdraw'), icon: EyeOff, isDestructive: true, onPress: confirmWithdrawal },
      ]}
    />
  );
}
