import { getMonth, monthExportInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useSchoolTime } from '../../session/useSchoolTime';
import { MonthStepper } from '../../ui/controls/MonthStepper';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { ExportFormDialog, type ExportDialogProps } from './ExportFormDialog';
import { useExportsMessages } from './messages';
import { useExportForm } from './useExportForm';

export function MonthExportDialog(props: ExportDialogProps): ReactElement {
  const t = useExportsMessages();
  const { date } = useSchoolTime();
  const form = useExportForm({
    ...props,
    schema: monthExportInput,
    defaultValues: { month: getMonth(date) },
  });
  return (
    <ExportFormDialog {...props} form={form}>
      <FieldFrame form={form} name="month" label={t('month')}>
        {({ value, onChange }) => <MonthStepper month={String(value)} onChange={onChange} />}
      </FieldFrame>
    </ExportFormDialog>
  );
}
