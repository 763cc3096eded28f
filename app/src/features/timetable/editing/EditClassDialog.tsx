import { classInput, followingClassesInput, getWeekday } from '@attendance/contract';
import type { ClassInput, ClassSummary, FollowingClassesInput } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useFormatters } from '../../../i18n/useFormatters';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { DateField } from '../../../ui/form/DateField';
import { FormDialog } from '../../../ui/form/FormDialog';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Notice } from '../../../ui/Notice';
import { toMinutes } from '../times';
import { useClashConfirmation } from '../useClashConfirmation';
import { ClassTimeFields } from './ClassTimeFields';
import { useEditingMessages } from './messages';
import { WeekdayField } from './WeekdayField';

interface EditClassDialogProps {
  item: Pick<ClassSummary, 'id' | 'date' | 'startTime' | 'endTime' | 'roomId'>;
  /** The end of the whole series. Null offers no "This and following". */
  seriesLastDate: string | null;
  initialScope?: 'single' | 'following';
  onClose: () => void;
}

export function EditClassDialog({
  item,
  seriesLastDate,
  initialScope = 'single',
  onClose,
}: EditClassDialogProps): ReactElement {
  const t = useEditingMessages();
  const common = useCommonMessages();
  const { formatDate } = useFormatters();
  const write = useApiWrite();
  const runWithClashConfirmation = useClashConfirmation();
  const [scope, setScope] = useState(initialScope);
  const { id: classId, date, startTime, endTime, roomId } = item;

  async function saveChange(values: ClassInput | FollowingClassesInput): Promise<void> {
    await ('weekday' in values
      ? write('updateFollowingClasses', { classId, ...values })
      : write('updateClass', { classId, ...values }));
    onClose();
  }

  const defaultValues = { date, weekday: getWeekday(date), startTime, endTime, roomId };
  const form = useSchemaForm<ClassInput | FollowingClassesInput>({
    schema: scope === 'single' ? classInput : followingClassesInput,
    defaultValues,
    onSubmit: (values) =>
      runWithClashConfirmation((allowsClashes) => saveChange({ ...values, allowsClashes })),
  });
  return (
    <FormDialog title={t('editClass')} form={form} onClose={onClose}>
      {seriesLastDate !== null && (
        <SegmentedControl<typeof scope>
          label={t('editScope')}
          options={[
            { value: 'single', label: t('thisClass') },
            { value: 'following', label: t('thisAndFollowing') },
          ]}
          value={scope}
          onChange={setScope}
        />
      )}
      {scope === 'single' ? (
        <DateField form={form} name="date" label={common('date')} />
      ) : (
        <WeekdayField form={form} name="weekday" label={t('weekday')} />
      )}
      <ClassTimeFields form={form} durationMinutes={toMinutes(endTime) - toMinutes(startTime)} />
      {scope === 'following' && seriesLastDate !== null ? (
        <Notice
          title={t('followingRange', { firstDate: formatDate(date), lastDate: formatDate(seriesLastDate) })}
          message={t('followingHint')}
        />
      ) : (
        <Notice title={t('notificationHint')} />
      )}
    </FormDialog>
  );
}
