import type { ReactElement } from 'react';
import { useScreenParams } from '../../../navigation/useScreenNavigation';
import { Screen } from '../../../ui/screen/Screen';
import { useAdminBillingMessages } from './messages';
import { StatementList } from './StatementList';

export function StatementScreen(): ReactElement {
  const t = useAdminBillingMessages();
  const { guardianId } = useScreenParams<'Statement'>();
  return (
    <Screen title={t('statementTitle')} scrolls={false}>
      <StatementList guardianId={guardianId} />
    </Screen>
  );
}
