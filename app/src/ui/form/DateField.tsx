import { isValidDate } from '@attendance/contract';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useCommonMessages } from '../../i18n/commonMessages';
import { IconButton } from '../Button';
import { CalendarDialog } from '../controls/CalendarDialog';
import type { FieldProps } from './FieldFrame';
import { ParsedField } from './ParsedField';
import { dateCodec } from './textCodecs';

/** A date that is picked from a calendar or typed as day, month and year. The value is YYYY-MM-DD. */
export function DateField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const common = useCommonMessages();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { value, onChange } = useController({ control: props.form.control, name: props.name }).field;
  return (
    <>
      <ParsedField
        {...props}
        codec={dateCodec}
        inputProps={{
          inputMode: 'decimal',
          placeholder: common('datePlaceholder'),
          maxLength: 10,
          trailing: (
            <IconButton
              icon={Calendar}
              label={common('openCalendar')}
              onPress={() => setIsCalendarOpen(true)}
            />
          ),
        }}
      />
      {isCalendarOpen && (
        <CalendarDialog
          title={props.label}
          date={isValidDate(value ?? '') ? value : undefined}
          onSelect={onChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
