import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useApiWrite } from '../../api/useApiWrite';
import { useFormatters } from '../../i18n/useFormatters';
import { SwitchRow } from '../../ui/controls/SwitchRow';
import { List } from '../../ui/list/List';
import { useTuitionMessages } from './messages';

export function AutomaticBillingSwitch(): ReactElement | null {
  const t = useTuitionMessages();
  const { formatDate } = useFormatters();
  const write = useApiWrite();
  const { data } = useApiQuery('getAutomaticBilling', {});
  if (!data) {
    return null;
  }
  const { nextBillingDate } = data;
  return (
    <List>
      <SwitchRow
        label={t('automatic')}
        description={
          nextBillingDate ? t('nextRun', { date: formatDate(nextBillingDate) }) : t('automaticHint')
        }
        isOn={nextBillingDate !== null}
        onChange={(isEnabled) => write('updateAutomaticBilling', { isEnabled })}
      />
    </List>
  );
}
