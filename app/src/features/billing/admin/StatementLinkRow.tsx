import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useScreenNavigation, useScreenParams } from '../../../navigation/useScreenNavigation';
import { ListRow } from '../../../ui/list/ListRow';
import { useAdminBillingMessages } from './messages';

/** Closes its dialog and shows the guardian's statement, unless that is the current screen. */
export function StatementLinkRow({
  guardianId,
  onClose,
}: {
  guardianId: string;
  onClose: () => void;
}): ReactElement {
  const t = useAdminBillingMessages();
  const { openScreen } = useScreenNavigation();
  const isCurrentScreen = useScreenParams<'Statement'>().guardianId === guardianId;

  function openStatement(): void {
    onClose();
    if (!isCurrentScreen) {
      openScreen('Statement', { guardianId });
    }
  }

  return <ListRow icon={ScrollText} title={t('openStatement')} onPress={openStatement} />;
}
