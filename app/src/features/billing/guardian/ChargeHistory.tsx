import type { Charge } from '@attendance/contract';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useApiPagedQuery } from '../../../api/useApiQuery';
import { capitalizeText, useFormatters } from '../../../i18n/useFormatters';
import { PagedList } from '../../../ui/list/VirtualList';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/tokens';
import { ChargeRow } from '../ChargeRow';
import { useBillingMessages } from '../messages';

export function ChargeHistory(): ReactElement {
  const t = useBillingMessages();
  const { formatDate } = useFormatters();
  const query = useApiPagedQuery('listOwnCharges', {});

  function renderCharge(charge: Charge): ReactElement {
    const isFirstOfMonth = query.data?.items.find(({ month }) => month === charge.month)?.id === charge.id;
    return (
      <>
        {isFirstOfMonth && (
          <Text variant="secondary" color="accent" isStrong headingLevel={2} style={styles.monthHeading}>
            {capitalizeText(formatDate(charge.month, 'month'))}
          </Text>
        )}
        <ChargeRow charge={charge} />
      </>
    );
  }

  return (
    <PagedList
      query={query}
      getKey={(charge) => charge.id}
      renderRow={renderCharge}
      empty={{ icon: ReceiptText, title: t('noCharges'), message: t('noChargesHint') }}
    />
  );
}

const styles = StyleSheet.create({ monthHeading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg } });
