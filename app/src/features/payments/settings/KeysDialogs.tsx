import {
  autopayKeysInput,
  OPERATOR_NAMES,
  payuKeysInput,
  type PaymentProvider,
  type Shape,
} from '@attendance/contract';
import type { ReactElement, ReactNode } from 'react';
import type { DefaultValues, Path } from 'react-hook-form';
import { useApiWrite } from '../../../api/useApiWrite';
import { ChipsField } from '../../../ui/form/ChoiceFields';
import { FormDialog } from '../../../ui/form/FormDialog';
import { TextField } from '../../../ui/form/TextField';
import { useSchemaForm, type SchemaForm } from '../../../ui/form/useSchemaForm';
import { requestConfirmation } from '../../../ui/overlay/overlayStore';
import { Text } from '../../../ui/Text';
import { useOperatorSettingsMessages } from './messages';

const HASH_ALGORITHM_OPTIONS = [
  { value: 'sha256', label: 'SHA-256' },
  { value: 'sha512', label: 'SHA-512' },
];

interface OperatorDialogProps {
  isSandboxAllowed: boolean;
  onSaved: () => void;
  onClose: () => void;
}

interface KeysDialogProps<Values extends { isSandbox: boolean }> extends OperatorDialogProps {
  operator: PaymentProvider;
  schema: Shape<Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  saveKeys: (values: Values) => Promise<void>;
  children: (form: SchemaForm<Values>) => ReactNode;
}

function KeysDialog<Values extends { isSandbox: boolean }>(props: KeysDialogProps<Values>): ReactElement {
  const { schema, defaultValues, isSandboxAllowed, saveKeys, onSaved, onClose, children } = props;
  const t = useOperatorSettingsMessages();
  const operator = OPERATOR_NAMES[props.operator];

  function confirmProduction(): Promise<boolean> {
    return requestConfirmation({
      title: t('switchTitle'),
      message: t('switchMessage'),
      confirmLabel: t('switchConfirm'),
    });
  }

  const form = useSchemaForm<Values>({
    schema,
    defaultValues,
    onSubmit: async (values) => {
      const isSwitchingToProduction = isSandboxAllowed && !values.isSandbox;
      if (!isSwitchingToProduction || (await confirmProduction())) {
        await saveKeys(values);
        onClose();
        onSaved();
      }
    },
  });
  return (
    <FormDialog title={t('keysTitle', { operator })} form={form} onClose={onClose}>
      <Text variant="secondary" color="muted">
        {t('keysHint', { operator })}
      </Text>
      {isSandboxAllowed && (
        <ChipsField
          form={form}
          name={'isSandbox' as Path<Values>}
          label={t('environment')}
          options={[
            { value: true, label: t('sandbox') },
            { value: false, label: t('production') },
          ]}
        />
      )}
      {children(form)}
    </FormDialog>
  );
}

export function PayuKeysDialog(props: OperatorDialogProps): ReactElement {
  const t = useOperatorSettingsMessages();
  const write = useApiWrite();
  return (
    <KeysDialog
      {...props}
      operator="payu"
      schema={payuKeysInput}
      defaultValues={{ isSandbox: props.isSandboxAllowed }}
      saveKeys={(values) => write('savePayuKeys', values)}
    >
      {(form) => (
        <>
          <TextField form={form} name="posId" kind="digits" label={t('payuMerchantId')} />
          <TextField form={form} name="secondKey" kind="identifier" label={t('secondKey')} />
          <TextField form={form} name="clientId" kind="identifier" label={t('clientId')} />
          <TextField form={form} name="clientSecret" kind="identifier" label={t('clientSecret')} />
        </>
      )}
    </KeysDialog>
  );
}

export function AutopayKeysDialog(props: OperatorDialogProps): ReactElement {
  const t = useOperatorSettingsMessages();
  const write = useApiWrite();
  return (
    <KeysDialog
      {...props}
      operator="autopay"
      schema={autopayKeysInput}
      defaultValues={{ isSandbox: props.isSandboxAllowed, hashAlgorithm: 'sha256' }}
      saveKeys={(values) => write('saveAutopayKeys', values)}
    >
      {(form) => (
        <>
          <TextField form={form} name="serviceId" kind="digits" label={t('autopayMerchantId')} />
          <TextField form={form} name="sharedKey" kind="identifier" label={t('sharedKey')} />
          <ChipsField
            form={form}
            name="hashAlgorithm"
            label={t('hashAlgorithm')}
            options={HASH_ALGORITHM_OPTIONS}
          />
        </>
      )}
    </KeysDialog>
  );
}
