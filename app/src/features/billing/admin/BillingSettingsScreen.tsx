import { billingSettingsInput, formatAccountNumber, type BillingSettings } from '@attendance/contract';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { useMembership } from '../../../session/useSession';
import { FormScreen } from '../../../ui/form/FormScreen';
import { IntegerField } from '../../../ui/form/ParsedField';
import { TextField } from '../../../ui/form/TextField';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { showToast } from '../../../ui/overlay/overlayStore';
import { QueryStatusScreen } from '../../../ui/screen/QueryStatusScreen';
import { useBillingMessages } from '../messages';
import { useAdminBillingMessages } from './messages';

function BillingSettingsForm({ settings }: { settings: BillingSettings }): ReactElement {
  const t = useAdminBillingMessages();
  const billingText = useBillingMessages();
  const common = useCommonMessages();
  const { schoolName } = useMembership();
  const { openScreen, goBack } = useScreenNavigation();
  const write = useApiWrite();
  const form = useSchemaForm({
    schema: billingSettingsInput,
    defaultValues: {
      ...settings,
      accountNumber: settings.accountNumber && formatAccountNumber(settings.accountNumber),
    },
    onSubmit: async (values) => {
      await write('updateBillingSettings', values);
      showToast(common('saved'));
      goBack();
    },
  });
  return (
    <FormScreen title={t('settings')} form={form}>
      <Section title={t('transferDetails')} description={t('transferDetailsHint')} />
      <TextField form={form} name="accountNumber" kind="digits" label={billingText('accountNumber')} />
      <TextField
        form={form}
        name="transferRecipient"
        label={billingText('recipient')}
        placeholder={schoolName}
        isOptional
      />
      <TextField form={form} name="taxId" kind="digits" label="NIP" hint={t('taxIdHint')} isOptional />
      <IntegerField form={form} name="dueDay" label={t('dueDay')} hint={t('dueDayHint')} />
      <List>
        <ListRow
          icon={CalendarSync}
          title={t('automaticBilling')}
          onPress={() => openScreen('MonthlyBilling')}
        />
        <ListRow
          icon={CreditCard}
          title={t('onlinePayments')}
          subtitle="PayU, Autopay"
          onPress={() => openScreen('OperatorSettings')}
        />
      </List>
    </FormScreen>
  );
}

export function BillingSettingsScreen(): ReactElement {
  const t = useAdminBillingMessages();
  const query = useApiQuery('getBillingSettings', {});
  if (query.data) {
    // The key restarts a form that was filled from an outdated cache.
    return <BillingSettingsForm key={JSON.stringify(query.data)} settings={query.data} />;
  }
  return <QueryStatusScreen title={t('settings')} query={query} />;
}
