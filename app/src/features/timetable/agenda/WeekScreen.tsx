import { getWeekRange } from '@attendance/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { Screen } from '../../../ui/screen/Screen';
import { QueryView } from '../../../ui/state/QueryView';
import { TeacherClassRow } from '../../attendance/today/TeacherClassRow';
import { useScheduleMessages } from '../messages';
import { WeekNavigator } from '../WeekNavigator';
import { CalendarFeedButton } from './CalendarFeedButton';
import { ScheduleAgenda } from './ScheduleAgenda';
import { useSchedule } from './useSchedule';

export function WeekScreen(): ReactElement {
  const t = useScheduleMessages();
  const today = useSchoolTime().date;
  const [weekDate = today, setWeekDate] = useState<string>();
  const range = getWeekRange(weekDate);
  const { query, ...state } = useSchedule('getTeacherSchedule', range);
  return (
    <Screen
      title={t('week')}
      actions={<CalendarFeedButton />}
      toolbar={<WeekNavigator date={weekDate} onChange={setWeekDate} />}
      scrolls={false}
    >
      <QueryView query={query}>
        {(schedule) => (
          <ScheduleAgenda
            schedule={schedule}
            state={state}
            range={range}
            renderClass={(item) => <TeacherClassRow item={item} today={today} />}
            empty={{ icon: CalendarDays, title: t('noClassesInWeek') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
