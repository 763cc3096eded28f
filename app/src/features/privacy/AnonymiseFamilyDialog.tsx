import { erasureConfirmationInput, type AnonymisationPreview } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { joinDetails, joinLines, useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import { CheckboxField } from '../../ui/form/ChoiceFields';
import { FormDialog } from '../../ui/form/FormDialog';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { Notice } from '../../ui/Notice';
import { Dialog } from '../../ui/overlay/Dialog';
import { Text } from '../../ui/Text';
import { usePrivacyMessages } from './messages';

interface AnonymiseFamilyDialogProps {
  guardianId: string;
  preview: AnonymisationPreview;
  onClose: () => void;
}

export function AnonymiseFamilyDialog({
  guardianId,
  preview,
  onClose,
}: AnonymiseFamilyDialogProps): ReactElement {
  const t = usePrivacyMessages();
  const common = useCommonMessages();
  const { formatAmount } = useFormatters();
  const write = useApiWrite();
  const { guardianNames, childNames, enrolledChildNames, unsettledBalances } = preview;
  const form = useSchemaForm({
    schema: erasureConfirmationInput,
    onSubmit: async (values) => {
      await write('anonymiseFamily', { ...values, guardianId });
      onClose();
    },
  });

  if (enrolledChildNames.length > 0) {
    return (
      <Dialog title={t('anonymiseFamily')} onClose={onClose}>
        <Notice
          tone="warning"
          title={t('enrolledTitle', { names: enrolledChildNames.join(', ') })}
          message={t('enrolledMessage')}
        />
      </Dialog>
    );
  }
  const people = [
    ...guardianNames.map((name) => ({ name, label: common('guardian') })),
    ...childNames.map((name) => ({ name, label: common('child') })),
  ];
  const balanceLines = unsettledBalances.map(({ guardianName, balance, pendingAmount }) =>
    joinDetails(
      t('guardianBalance', { name: guardianName, amount: formatAmount(balance) }),
      pendingAmount > 0 && t('pendingPayment', { amount: formatAmount(pendingAmount) }),
    ),
  );
  return (
    <FormDialog
      title={t('anonymiseFamily')}
      form={form}
      submitLabel={t('anonymise')}
      isDestructive
      onClose={onClose}
    >
      <List>
        {people.map(({ name, label }, index) => (
          <ListRow key={index} title={name} trailing={<Badge tone="neutral" label={label} />} />
        ))}
      </List>
      <Text variant="secondary">{t('anonymiseMessage')}</Text>
      {balanceLines.length > 0 && (
        <Notice
          tone="warning"
          title={t('balanceTitle')}
          message={joinLines(...balanceLines, t('balanceMessage'))}
        />
      )}
      <CheckboxField form={form} name="isConfirmed" label={t('irreversibleConfirmation')} />
    </FormDialog>
  );
}
