import { dayOffInput, dayOffRangeInput, isValidDate } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiQuery } from '../../../api/useApiQuery';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { DateField } from '../../../ui/form/DateField';
import { FormDialog } from '../../../ui/form/FormDialog';
import { SelectField } from '../../../ui/form/SelectField';
import { TextField } from '../../../ui/form/TextField';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { useSuggestedValue } from '../../../ui/form/useSuggestedValue';
import { Columns } from '../../../ui/layout/Columns';
import { CancellationNotice } from './CancellationNotice';
import { useDaysOffMessages } from './messages';

export function DayOffDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useDaysOffMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const { data: locations = [] } = useApiQuery('listLocations', {});
  const form = useSchemaForm({
    schema: dayOffInput,
    defaultValues: { locationId: null },
    onSubmit: async (values) => {
      await write('createDaysOff', { daysOff: [values] });
      onClose();
    },
  });
  const [firstDate, lastDate, locationId] = useWatch({
    control: form.control,
    name: ['firstDate', 'lastDate', 'locationId'],
  });
  useSuggestedValue(form, 'lastDate', firstDate && isValidDate(firstDate) ? firstDate : undefined);
  const range = { firstDate, lastDate, locationId };
  const preview = useApiQuery('previewDayOff', range, { isEnabled: dayOffRangeInput.isValidSync(range) });
  const locationOptions = locations.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FormDialog title={t('addDaysOff')} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={common('name')} placeholder={t('namePlaceholder')} />
      <Columns minColumnWidth={200}>
        <DateField form={form} name="firstDate" label={common('firstDate')} />
        <DateField form={form} name="lastDate" label={common('lastDate')} />
      </Columns>
      <SelectField
        form={form}
        name="locationId"
        label={common('location')}
        options={[{ value: null, label: common('wholeSchool') }, ...locationOptions]}
      />
      <CancellationNotice classCount={preview.data?.classCount ?? 0} />
    </FormDialog>
  );
}
