import { getMonth } from '@attendance/contract';
import BanknoteArrowUp from 'lucide-react-native/icons/banknote-arrow-up';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useSectionLabel } from '../../../navigation/sectionLabels';
import { useScreenNavigation, useScreenParams } from '../../../navigation/useScreenNavigation';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { ActionMenu } from '../../../ui/overlay/ActionMenu';
import { Screen } from '../../../ui/screen/Screen';
import { GuardianPickerDialog } from '../../families/GuardianPickerDialog';
import { ArrearsView } from './ArrearsView';
import { ChargesView } from './ChargesView';
import { FlaggedPaymentsView } from './FlaggedPaymentsView';
import { useAdminBillingMessages } from './messages';
import { NewChargeDialog } from './NewChargeDialog';
import { PaymentsView } from './PaymentsView';
import { RecordPaymentDialog } from './RecordPaymentDialog';

const TAB_VIEWS = ['arrears', 'charges', 'payments'] as const;
const VIEWS = [...TAB_VIEWS, 'flagged'] as const;

type BillingDialog = { type: 'charge' } | { type: 'payer' } | { type: 'payment'; guardianId: string };

export function BillingScreen(): ReactElement {
  const t = useAdminBillingMessages();
  const getSectionLabel = useSectionLabel();
  const common = useCommonMessages();
  const { openScreen, setParams } = useScreenNavigation();
  const params = useScreenParams<'Billing'>();
  const { date } = useSchoolTime();
  const [month, setMonth] = useState(getMonth(date));
  const [dialog, setDialog] = useState<BillingDialog | null>(null);
  const view = VIEWS.find((name) => name === params.view) ?? 'arrears';
  const openChargeDialog = (): void => setDialog({ type: 'charge' });
  const closeDialog = (): void => setDialog(null);
  return (
    <Screen
      title={getSectionLabel('Billing')}
      width="wide"
      scrolls={false}
      primaryAction={{
        label: t('recordPayment'),
        compactLabel: t('record'),
        icon: BanknoteArrowUp,
        onPress: () => setDialog({ type: 'payer' }),
      }}
      actions={
        <ActionMenu
          title={getSectionLabel('Billing')}
          actions={[
            { label: t('newCharge'), icon: Plus, onPress: openChargeDialog },
            { label: t('monthlyCharges'), icon: CalendarSync, onPress: () => openScreen('MonthlyBilling') },
            { label: t('importStatement'), icon: FileUp, onPress: () => openScreen('StatementImport') },
            { label: t('export'), icon: FileDown, onPress: () => openScreen('Exports') },
            { label: t('settings'), icon: Settings, onPress: () => openScreen('BillingSettings') },
          ]}
        />
      }
      toolbar={
        <SegmentedControl
          label={common('view')}
          options={TAB_VIEWS.map((value) => ({ value, label: t(value) }))}
          value={view === 'flagged' ? 'payments' : view}
          onChange={(value) => setParams({ view: value })}
        />
      }
    >
      {view === 'arrears' && <ArrearsView />}
      {view === 'charges' && <ChargesView month={month} onMonthChange={setMonth} onAdd={openChargeDialog} />}
      {view === 'payments' && <PaymentsView month={month} onMonthChange={setMonth} />}
      {view === 'flagged' && <FlaggedPaymentsView />}
      {dialog?.type === 'charge' && (
        <NewChargeDialog onIssued={(dueDate) => setMonth(getMonth(dueDate))} onClose={closeDialog} />
      )}
      {dialog?.type === 'payer' && (
        <GuardianPickerDialog
          title={t('choosePayer')}
          onSelect={({ id }) => setDialog({ type: 'payment', guardianId: id })}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'payment' && (
        <RecordPaymentDialog guardianId={dialog.guardianId} onClose={closeDialog} />
      )}
    </Screen>
  );
}
