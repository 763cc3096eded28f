import { addMonths, BILLING_MONTH_RANGE, getMonth } from '@attendance/contract';
import type { MonthlyBillingInput, MonthlyBillingPreview, PlannedCharge } from '@attendance/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery } from '../../api/useApiQuery';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { joinDetails, useFormatters } from '../../i18n/useFormatters';
import { useSchoolTime } from '../../session/useSchoolTime';
import { Button } from '../../ui/Button';
import { FilterSelect } from '../../ui/controls/FilterSelect';
import { MonthStepper } from '../../ui/controls/MonthStepper';
import { Row } from '../../ui/layout/Stack';
import { ListRow } from '../../ui/list/ListRow';
import { PagedList } from '../../ui/list/VirtualList';
import { requestConfirmation } from '../../ui/overlay/overlayStore';
import { Screen } from '../../ui/screen/Screen';
import { Text } from '../../ui/Text';
import { TotalsCard } from '../billing/admin/TotalsCard';
import { useIssuedChargesToast } from '../billing/admin/useIssuedChargesToast';
import { AmountText } from '../billing/AmountText';
import { useGroupOptions } from '../groups/useGroupOptions';
import { AutomaticBillingSwitch } from './AutomaticBillingSwitch';
import { useTuitionMessages } from './messages';

function PlannedChargeRow({ charge }: { charge: PlannedCharge }): ReactElement {
  const t = useTuitionMessages();
  const { formatAmount } = useFormatters();
  const { childName, groupName, amount, listPrice } = charge;
  return (
    <ListRow
      title={childName}
      subtitle={groupName}
      trailing={
        <AmountText
          amount={amount}
          caption={amount < listPrice && t('listPrice', { amount: formatAmount(listPrice) })}
        />
      }
    />
  );
}

function IssueButton({
  input,
  preview,
}: {
  input: MonthlyBillingInput;
  preview: MonthlyBillingPreview;
}): ReactElement {
  const t = useTuitionMessages();
  const { formatAmount, formatDate } = useFormatters();
  const write = useApiWrite();
  const showIssuedCharges = useIssuedChargesToast();

  async function issueCharges(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('confirmTitle', { month: formatDate(input.month, 'month') }),
      message: t('confirmMessage', {
        amount: formatAmount(preview.totalAmount),
        date: formatDate(preview.dueDate),
      }),
      confirmLabel: t('confirm'),
    });
    if (isConfirmed) {
      showIssuedCharges(await write('runMonthlyBilling', input));
    }
  }

  return (
    <Button
      variant="filled"
      label={t('issueCharges', { count: preview.chargeCount })}
      onPress={issueCharges}
    />
  );
}

export function MonthlyBillingScreen(): ReactElement {
  const t = useTuitionMessages();
  const common = useCommonMessages();
  const { formatDate } = useFormatters();
  const groupOptions = useGroupOptions();
  const currentMonth = getMonth(useSchoolTime().date);
  const [month, setMonth] = useState(currentMonth);
  const [groupId, setGroupId] = useState<string | null>(null);
  const query = useApiPagedQuery('previewMonthlyBilling', { month, groupId });
  const preview = query.data;
  const hasCharges = preview !== undefined && preview.chargeCount > 0;
  const scopeName = groupOptions.find(({ value }) => value === groupId)?.label ?? common('wholeSchool');
  const existingChargesText = preview?.existingChargeCount
    ? t('existingCharges', { count: preview.existingChargeCount })
    : null;
  return (
    <Screen
      title={t('title')}
      scrolls={false}
      footer={hasCharges && <IssueButton input={{ month, groupId }} preview={preview} />}
    >
      <PagedList
        query={query}
        header={
          <>
            <AutomaticBillingSwitch />
            <MonthStepper
              month={month}
              minMonth={addMonths(currentMonth, -BILLING_MONTH_RANGE)}
              maxMonth={addMonths(currentMonth, BILLING_MONTH_RANGE)}
              onChange={setMonth}
            />
            <Row>
              <FilterSelect
                label={common('groups')}
                options={groupOptions}
                value={groupId}
                onChange={setGroupId}
              />
            </Row>
            {hasCharges && (
              <TotalsCard
                label={joinDetails(scopeName, t('dueOn', { date: formatDate(preview.dueDate) }))}
                amount={preview.totalAmount}
              >
                {existingChargesText ? (
                  <Text variant="secondary" color="muted">
                    {existingChargesText}
                  </Text>
                ) : null}
              </TotalsCard>
            )}
          </>
        }
        getKey={(charge) => charge.enrolmentId}
        renderRow={(charge) => <PlannedChargeRow charge={charge} />}
        empty={{
          icon: CalendarCheck,
          title: t(existingChargesText ? 'monthBilled' : 'nothingToIssue'),
          message: existingChargesText ?? t('noClassesHint'),
        }}
      />
    </Screen>
  );
}
