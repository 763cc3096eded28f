import { addDays, getWeekRange, LIMITS, type ScheduleRange } from '@attendance/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useScreenNavigation, useScreenParams } from '../../../navigation/useScreenNavigation';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { Button } from '../../../ui/Button';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { Screen } from '../../../ui/screen/Screen';
import { QueryView } from '../../../ui/state/QueryView';
import { ChildClassRow } from '../ChildClassRow';
import { useScheduleMessages } from '../messages';
import { WeekNavigator } from '../WeekNavigator';
import { CalendarFeedButton } from './CalendarFeedButton';
import { ChildFilter, listChildOptions } from './ChildFilter';
import { ScheduleAgenda } from './ScheduleAgenda';
import { useSchedule } from './useSchedule';

const TABS = ['today', 'week', 'all'] as const;

/** 'past' is the All tab looking back. */
const PERIODS = [...TABS, 'past'] as const;
type Period = (typeof PERIODS)[number];

const EMPTY_TITLES = {
  today: 'noClassesToday',
  week: 'noClassesInWeek',
  all: 'noUpcomingClasses',
  past: 'noPastClasses',
} as const;

function getRange(period: Period, today: string, weekDate: string): ScheduleRange {
  switch (period) {
    case 'today':
      return { firstDate: today, lastDate: today };
    case 'week':
      return getWeekRange(weekDate);
    case 'all':
      return { firstDate: today, lastDate: addDays(today, LIMITS.dateRangeDays) };
    case 'past':
      return { firstDate: addDays(today, -LIMITS.dateRangeDays), lastDate: addDays(today, -1) };
  }
}

export function ScheduleScreen(): ReactElement {
  const t = useScheduleMessages();
  const today = useSchoolTime().date;
  const { setParams } = useScreenNavigation();
  const params = useScreenParams<'Schedule'>();
  const period = PERIODS.find((name) => name === params.period) ?? 'week';
  const setPeriod = (nextPeriod: Period): void => setParams({ period: nextPeriod });
  const [weekDate = today, setWeekDate] = useState<string>();
  const [selectedChildId, setSelectedChildId] = useState<string | null>(null);
  const range = getRange(period, today, weekDate);
  const { query, ...state } = useSchedule('getGuardianSchedule', range);
  const childOptions = listChildOptions(query.data?.classes ?? []);
  const childId = childOptions.some(({ value }) => value === selectedChildId) ? selectedChildId : null;
  const showUpcoming = { label: t('showUpcoming'), onPress: () => setPeriod('all') };

  const toolbar = (
    <>
      <SegmentedControl<Period>
        label={t('schedule')}
        options={TABS.map((value) => ({ value, label: t(value) }))}
        value={period === 'past' ? 'all' : period}
        onChange={setPeriod}
      />
      {period === 'week' && <WeekNavigator date={weekDate} onChange={setWeekDate} />}
    </>
  );
  const header = (
    <>
      <ChildFilter options={childOptions} childId={childId} onChange={setSelectedChildId} />
      {period === 'all' && <Button variant="plain" label={t('showPast')} onPress={() => setPeriod('past')} />}
      {period === 'past' && <Button variant="plain" {...showUpcoming} />}
    </>
  );
  return (
    <Screen title={t('schedule')} actions={<CalendarFeedButton />} toolbar={toolbar} scrolls={false}>
      <QueryView query={query}>
        {(schedule) => (
          <ScheduleAgenda
            schedule={{
              ...schedule,
              classes: schedule.classes.filter((item) => !childId || item.childId === childId),
            }}
            state={state}
            range={range}
            isLatestFirst={period === 'past'}
            header={header}
            renderClass={(item) => <ChildClassRow item={item} />}
            empty={{
              icon: CalendarDays,
              title: t(EMPTY_TITLES[period]),
              action: period === 'today' || period === 'week' ? showUpcoming : undefined,
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
