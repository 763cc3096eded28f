import type { LocalInstant, Schedule, TeacherClass } from '@attendance/contract';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { capitalizeText, useFormatters } from '../../../i18n/useFormatters';
import { useSectionLabel } from '../../../navigation/sectionLabels';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { Section } from '../../../ui/layout/Section';
import { Stack } from '../../../ui/layout/Stack';
import { List } from '../../../ui/list/List';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/screen/Screen';
import { EmptyState } from '../../../ui/state/EmptyState';
import { QueryView } from '../../../ui/state/QueryView';
import { UnreadChanges } from '../../notifications/UnreadChanges';
import { CurrentClassCard } from './CurrentClassCard';
import { useTodayMessages } from './messages';
import { OfflineReadiness } from './OfflineReadiness';
import { planDay } from './planDay';
import { TeacherClassRow } from './TeacherClassRow';

interface ClassSectionProps {
  title: string;
  classes: TeacherClass[];
  today: string;
}

function ClassSection({ title, classes, today }: ClassSectionProps): ReactElement | null {
  if (classes.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <List>
        {classes.map((item) => (
          <TeacherClassRow key={item.id} item={item} today={today} showsDate={item.date !== today} />
        ))}
      </List>
    </Section>
  );
}

function DayContent({
  schedule,
  now,
}: {
  schedule: Schedule<TeacherClass>;
  now: LocalInstant;
}): ReactElement {
  const t = useTodayMessages();
  const { currentClass, todayClasses, nextDayClasses, overdueClasses } = planDay(schedule.classes, now);
  const dayOff = schedule.daysOff.find(
    ({ firstDate, lastDate }) => firstDate <= now.date && lastDate >= now.date,
  );
  const isDayFree = todayClasses.length === 0;
  const freeDayContent = { icon: Coffee, title: t('emptyTitle'), message: dayOff?.name };
  return (
    <>
      {currentClass ? (
        <Stack>
          {isDayFree && <Notice tone="neutral" {...freeDayContent} />}
          <CurrentClassCard item={currentClass} now={now} />
          <UnreadChanges />
        </Stack>
      ) : (
        <>
          <UnreadChanges />
          {isDayFree && <EmptyState {...freeDayContent} />}
        </>
      )}
      <ClassSection
        title={t(currentClass?.date === now.date ? 'otherClasses' : 'todayClasses')}
        classes={todayClasses.filter((item) => item !== currentClass)}
        today={now.date}
      />
      <ClassSection title={t('overdue')} classes={overdueClasses} today={now.date} />
      <ClassSection
        title={t('comingUp')}
        classes={nextDayClasses.filter((item) => item !== currentClass)}
        today={now.date}
      />
      <OfflineReadiness today={now.date} />
    </>
  );
}

export function TodayScreen(): ReactElement {
  const getSectionLabel = useSectionLabel();
  const { formatDate } = useFormatters();
  const now = useSchoolTime();
  const query = useApiQuery('getTeacherSchedule', {}, { isPersisted: true });
  return (
    <Screen title={getSectionLabel('Today')} subtitle={capitalizeText(formatDate(now.date, 'weekdayLong'))}>
      <QueryView query={query}>{(schedule) => <DayContent schedule={schedule} now={now} />}</QueryView>
    </Screen>
  );
}
