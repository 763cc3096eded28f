import { attendanceExportInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useSchoolTime } from '../../session/useSchoolTime';
import { Chips } from '../../ui/controls/Chips';
import { DateField } from '../../ui/form/DateField';
import { SelectField } from '../../ui/form/SelectField';
import { useGroupOptions } from '../groups/useGroupOptions';
import { ExportFormDialog, type ExportDialogProps } from './ExportFormDialog';
import { useExportsMessages } from './messages';
import { getPeriods, PERIOD_NAMES, type PeriodName } from './periods';
import { useExportForm } from './useExportForm';

export function PeriodExportDialog(props: ExportDialogProps): ReactElement {
  const t = useExportsMessages();
  const common = useCommonMessages();
  const groupOptions = useGroupOptions();
  const periods = getPeriods(useSchoolTime().date);
  const form = useExportForm({
    ...props,
    schema: attendanceExportInput,
    defaultValues: { ...periods.currentMonth, groupId: null },
  });
  const [firstDate, lastDate] = useWatch({ control: form.control, name: ['firstDate', 'lastDate'] });
  const selectedPeriodName = PERIOD_NAMES.find(
    (name) => periods[name].firstDate === firstDate && periods[name].lastDate === lastDate,
  );

  function selectPeriod(name: PeriodName | undefined): void {
    if (name) {
      form.reset({ ...form.getValues(), ...periods[name] });
    }
  }

  return (
    <ExportFormDialog {...props} form={form}>
      <Chips
        label={t('period')}
        options={PERIOD_NAMES.map((value) => ({ value, label: t(value) }))}
        value={selectedPeriodName}
        onChange={selectPeriod}
      />
      <DateField form={form} name="firstDate" label={t('firstDate')} />
      <DateField
        form={form}
        name="lastDate"
        label={t('lastDate')}
        hint={props.name === 'exportCharges' ? t('wholeMonthsHint') : undefined}
      />
      {props.name === 'exportAttendance' && (
        <SelectField
          form={form}
          name="groupId"
          label={common('group')}
          options={[{ value: null, label: t('allGroups') }, ...groupOptions]}
        />
      )}
    </ExportFormDialog>
  );
}
