import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useLanguage } from '../../../i18n/defineMessages';
import { capitalizeText, joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { Button } from '../../../ui/Button';
import { CheckRow } from '../../../ui/controls/CheckRow';
import { toggleItem } from '../../../ui/controls/toggleItem';
import { List } from '../../../ui/list/List';
import { Dialog } from '../../../ui/overlay/Dialog';
import { EmptyState } from '../../../ui/state/EmptyState';
import { QueryView } from '../../../ui/state/QueryView';
import { CancellationNotice } from './CancellationNotice';
import { useDaysOffMessages } from './messages';

export function PublicHolidaysDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useDaysOffMessages();
  const common = useCommonMessages();
  const { formatDate } = useFormatters();
  const write = useApiWrite();
  const query = useApiQuery('listPublicHolidays', { language: useLanguage() });
  const [selectedDates, setSelectedDates] = useState<string[]>([]);
  const openHolidays = query.data?.filter(({ isClosed }) => !isClosed) ?? [];
  const selectedHolidays = openHolidays.filter(({ date }) => selectedDates.includes(date));

  async function addDaysOff(): Promise<void> {
    const daysOff = selectedHolidays.map(({ date, name }) => ({
      name,
      firstDate: date,
      lastDate: date,
      locationId: null,
    }));
    await write('createDaysOff', { daysOff });
    onClose();
  }

  const footer = (
    <>
      <CancellationNotice
        classCount={selectedHolidays.reduce((sum, { classCount }) => sum + classCount, 0)}
      />
      <Button
        variant="filled"
        label={t('addDaysOff')}
        isDisabled={selectedHolidays.length === 0}
        onPress={addDaysOff}
      />
    </>
  );
  return (
    <Dialog title={t('publicHolidays')} onClose={onClose} footer={openHolidays.length > 0 && footer}>
      <QueryView query={query}>
        {() =>
          openHolidays.length === 0 ? (
            <EmptyState icon={CalendarCheck} title={t('allHolidaysAdded')} />
          ) : (
            <List>
              <CheckRow
                label={common('selectAll')}
                isChecked={selectedHolidays.length === openHolidays.length}
                onChange={(isChecked) =>
                  setSelectedDates(isChecked ? openHolidays.map(({ date }) => date) : [])
                }
              />
              {openHolidays.map(({ date, name, classCount }) => (
                <CheckRow
                  key={date}
                  label={name}
                  description={joinDetails(
                    capitalizeText(formatDate(date, 'weekdayLong')),
                    classCount > 0 && t('plannedCount', { count: classCount }),
                  )}
                  isChecked={selectedDates.includes(date)}
                  onChange={() => setSelectedDates(toggleItem(selectedDates, date))}
                />
              ))}
            </List>
          )
        }
      </QueryView>
    </Dialog>
  );
}
