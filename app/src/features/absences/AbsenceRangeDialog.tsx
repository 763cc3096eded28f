import { absenceRangeInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { DateField } from '../../ui/form/DateField';
import { FormDialog } from '../../ui/form/FormDialog';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Columns } from '../../ui/layout/Columns';
import { showToast } from '../../ui/overlay/overlayStore';
import { Text } from '../../ui/Text';
import { useAbsencesMessages } from './messages';

interface AbsenceRangeDialogProps {
  childId: string;
  defaultDate: string;
  onClose: () => void;
}

export function AbsenceRangeDialog({ childId, defaultDate, onClose }: AbsenceRangeDialogProps): ReactElement {
  const t = useAbsencesMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const form = useSchemaForm({
    schema: absenceRangeInput,
    defaultValues: { firstDate: defaultDate, lastDate: defaultDate },
    onSubmit: async (range) => {
      const { classCount } = await write('reportAbsenceRange', { childId, ...range });
      onClose();
      showToast(t('rangeReported', { count: classCount }));
    },
  });
  return (
    <FormDialog title={t('report')} submitLabel={t('report')} form={form} onClose={onClose}>
      <Columns minColumnWidth={180}>
        <DateField form={form} name="firstDate" label={common('firstDate')} />
        <DateField form={form} name="lastDate" label={common('lastDate')} />
      </Columns>
      <Text variant="secondary" color="muted">
        {t('rangeHint')}
      </Text>
    </FormDialog>
  );
}
