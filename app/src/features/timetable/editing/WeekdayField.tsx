import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { capitalizeText, useFormatters } from '../../../i18n/useFormatters';
import { Chip } from '../../../ui/controls/Chips';
import { toggleItem } from '../../../ui/controls/toggleItem';
import { FieldFrame, type FieldProps } from '../../../ui/form/FieldFrame';
import { Row } from '../../../ui/layout/Stack';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The value is a weekday, or an array of weekdays with `isMultiple`. */
export function WeekdayField<Values extends FieldValues>({
  isMultiple,
  ...props
}: FieldProps<Values> & { isMultiple?: boolean }): ReactElement {
  const { formatWeekday } = useFormatters();
  return (
    <FieldFrame {...props}>
      {({ value, onChange }) => {
        const selectedWeekdays: number[] = isMultiple ? value : [value];
        return (
          <Row
            wraps
            role={isMultiple ? 'group' : 'radiogroup'}
            aria-label={props.label}
            style={{ rowGap: 0 }}
          >
            {WEEKDAYS.map((weekday) => (
              <Chip
                key={weekday}
                role={isMultiple ? 'checkbox' : 'radio'}
                aria-label={formatWeekday(weekday)}
                aria-checked={selectedWeekdays.includes(weekday)}
                label={capitalizeText(formatWeekday(weekday, 'weekdayAbbreviation'))}
                isSelected={selectedWeekdays.includes(weekday)}
                onPress={() => onChange(isMultiple ? toggleItem(selectedWeekdays, weekday) : weekday)}
              />
            ))}
          </Row>
        );
      }}
    </FieldFrame>
  );
}
