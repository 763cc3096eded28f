import { getMonth } from '@attendance/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { defineMessages } from '../../i18n/defineMessages';
import { useSchoolTime } from '../../session/useSchoolTime';
import { IconButton } from '../Button';
import { Stack } from '../layout/Stack';
import { Dialog } from '../overlay/Dialog';
import { MonthGrid } from './MonthGrid';
import { MonthStepper } from './MonthStepper';
import type { Option } from './option';
import { OptionPicker } from './OptionPicker';

const FUTURE_YEAR_COUNT = 2;
const LISTED_YEAR_COUNT = 30;

const useMessages = defineMessages('calendarDialog', {
  chooseYear: { en: 'Choose a year', pl: 'Wybierz rok' },
});

interface CalendarDialogProps {
  title: string;
  date: string | undefined;
  onSelect: (date: string) => void;
  onClose: () => void;
}

function listYearOptions(today: string): Option<string>[] {
  const lastYear = Number(today.slice(0, 4)) + FUTURE_YEAR_COUNT;
  return Array.from({ length: LISTED_YEAR_COUNT }, (_, index) => {
    const year = String(lastYear - index);
    return { value: year, label: year };
  });
}

/** Works on date strings. Pickers that use the time zone plugin of Day.js return invalid dates on Hermes. */
export function CalendarDialog({ title, date, onSelect, onClose }: CalendarDialogProps): ReactElement {
  const t = useMessages();
  const today = useSchoolTime().date;
  const [month, setMonth] = useState(getMonth(date ?? today));
  const [isYearPickerOpen, setIsYearPickerOpen] = useState(false);

  function selectDate(selectedDate: string): void {
    onSelect(selectedDate);
    onClose();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <Stack gap="xs">
        <MonthStepper month={month} onChange={setMonth}>
          <IconButton icon={ChevronDown} label={t('chooseYear')} onPress={() => setIsYearPickerOpen(true)} />
        </MonthStepper>
        <MonthGrid month={month} today={today} selectedDate={date} onSelect={selectDate} />
      </Stack>
      {isYearPickerOpen && (
        <OptionPicker
          title={t('chooseYear')}
          options={listYearOptions(today)}
          selectedValues={[month.slice(0, 4)]}
          onSelect={(year) => setMonth(year + month.slice(4))}
          onClose={() => setIsYearPickerOpen(false)}
        />
      )}
    </Dialog>
  );
}
