import { field, type ClassInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiQuery } from '../../../api/useApiQuery';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { TimeField } from '../../../ui/form/ParsedField';
import { SelectField } from '../../../ui/form/SelectField';
import type { SchemaForm } from '../../../ui/form/useSchemaForm';
import { useSuggestedValue } from '../../../ui/form/useSuggestedValue';
import { Columns } from '../../../ui/layout/Columns';
import { listRoomOptions } from '../roomOptions';
import { toMinutes, toTime } from '../times';
import { useEditingMessages } from './messages';

type ClassTimes = Pick<ClassInput, 'startTime' | 'endTime' | 'roomId'>;

interface ClassTimeFieldsProps<Values extends ClassTimes> {
  form: SchemaForm<Values>;
  /** The end follows the start at this distance until the admin edits the end. */
  durationMinutes: number;
}

export function ClassTimeFields<Values extends ClassTimes>({
  form: parentForm,
  durationMinutes,
}: ClassTimeFieldsProps<Values>): ReactElement {
  // The form type is invariant in its values, so a form with more fields needs a cast.
  const form = parentForm as unknown as SchemaForm<ClassTimes>;
  const t = useEditingMessages();
  const common = useCommonMessages();
  const { data: locations } = useApiQuery('listLocations', {});
  const roomOptions = listRoomOptions(locations ?? []);
  const onlyRoomId = roomOptions.length === 1 ? roomOptions[0]?.value : undefined;
  const startTime = useWatch({ control: form.control, name: 'startTime' });
  const suggestedEndTime = field.time.isValidSync(startTime)
    ? toTime(toMinutes(startTime) + durationMinutes)
    : undefined;
  useSuggestedValue(form, 'endTime', suggestedEndTime);
  useSuggestedValue(form, 'roomId', onlyRoomId);

  return (
    <>
      <Columns minColumnWidth={120}>
        <TimeField form={form} name="startTime" label={t('startTime')} />
        <TimeField form={form} name="endTime" label={t('endTime')} />
      </Columns>
      <SelectField
        form={form}
        name="roomId"
        label={common('room')}
        options={roomOptions}
        hint={locations && roomOptions.length === 0 ? t('noRoomsHint') : undefined}
      />
    </>
  );
}
