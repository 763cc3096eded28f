import { getWeekday, MAX_SERIES_DAYS, newClassInput, seriesInput } from '@attendance/contract';
import type { NewClassInput, SeriesInput } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiQuery } from '../../api/useApiQuery';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useSchoolTime } from '../../session/useSchoolTime';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { DateField } from '../../ui/form/DateField';
import { FormDialog } from '../../ui/form/FormDialog';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { useSuggestedValue } from '../../ui/form/useSuggestedValue';
import { Columns } from '../../ui/layout/Columns';
import { showToast } from '../../ui/overlay/overlayStore';
import { GroupSelectField } from '../groups/GroupSelectField';
import { ClassTimeFields } from './editing/ClassTimeFields';
import { useEditingMessages } from './editing/messages';
import { suggestSeriesRange } from './editing/suggestSeriesRange';
import { WeekdayField } from './editing/WeekdayField';
import { useClashConfirmation } from './useClashConfirmation';

const DEFAULT_DURATION_MINUTES = 60;

interface AddClassesDialogProps {
  /** Fixes the group and hides its field. */
  groupId?: string;
  /** Preselects this date and its weekday. */
  date?: string;
  onClose: () => void;
}

export function AddClassesDialog({ groupId, date, onClose }: AddClassesDialogProps): ReactElement {
  const t = useEditingMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const runWithClashConfirmation = useClashConfirmation();
  const today = useSchoolTime().date;
  const [isWeekly, setIsWeekly] = useState(true);

  async function addClasses(values: SeriesInput | NewClassInput): Promise<void> {
    if ('weekdays' in values) {
      const { classCount } = await write('createSeries', values);
      showToast(t('classesAdded', { count: classCount }));
    } else {
      await write('createClass', values);
      showToast(t('classesAdded', { count: 1 }));
    }
    onClose();
  }

  const defaultValues = { groupId, weekdays: date ? [getWeekday(date)] : [] };
  const form = useSchemaForm<SeriesInput | NewClassInput>({
    schema: isWeekly ? seriesInput : newClassInput,
    defaultValues,
    onSubmit: (values) =>
      runWithClashConfirmation((allowsClashes) => addClasses({ ...values, allowsClashes })),
  });
  const selectedGroupId = useWatch({ control: form.control, name: 'groupId' });
  const group = useApiQuery('listGroups', {}).data?.find(({ id }) => id === selectedGroupId);
  const { firstDate, lastDate } = suggestSeriesRange(date ?? today, group);
  useSuggestedValue(form, 'date', firstDate);
  useSuggestedValue(form, 'firstDate', firstDate);
  useSuggestedValue(form, 'lastDate', lastDate);

  function changeRepetition(repeatsWeekly: boolean): void {
    form.clearErrors();
    setIsWeekly(repeatsWeekly);
  }

  return (
    <FormDialog
      title={groupId && group ? `${t('addClasses')}: ${group.name}` : t('addClasses')}
      form={form}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('repetition')}
        options={[
          { value: true, label: t('weekly') },
          { value: false, label: t('once') },
        ]}
        value={isWeekly}
        onChange={changeRepetition}
      />
      {!groupId && <GroupSelectField form={form} name="groupId" label={common('group')} />}
      {isWeekly ? (
        <WeekdayField form={form} name="weekdays" label={t('weekdays')} isMultiple />
      ) : (
        <DateField form={form} name="date" label={common('date')} />
      )}
      <ClassTimeFields form={form} durationMinutes={DEFAULT_DURATION_MINUTES} />
      {isWeekly && (
        <Columns minColumnWidth={200}>
          <DateField form={form} name="firstDate" label={t('firstDate')} />
          <DateField
            form={form}
            name="lastDate"
            label={t('lastDate')}
            hint={t('seriesHint', { max: MAX_SERIES_DAYS })}
          />
        </Columns>
      )}
    </FormDialog>
  );
}
