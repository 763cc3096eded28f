import type { ChildClass, Home } from '@attendance/contract';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement, ReactNode } from 'react';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { Section } from '../../../ui/layout/Section';
import { Stack } from '../../../ui/layout/Stack';
import { List } from '../../../ui/list/List';
import { Notice } from '../../../ui/Notice';
import { UnreadChanges } from '../../notifications/UnreadChanges';
import { ChildClassRow } from '../../timetable/ChildClassRow';
import { arrangeClasses } from './arrangeClasses';
import { useHomeMessages } from './messages';
import { NextClassCard } from './NextClassCard';

interface ClassSectionProps {
  title: string;
  classes: ChildClass[];
  showsDate?: boolean;
}

function ClassSection({ title, classes, showsDate }: ClassSectionProps): ReactElement | null {
  if (classes.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <List>
        {classes.map((item) => (
          <ChildClassRow key={item.id + item.childId} item={item} showsDate={showsDate} />
        ))}
      </List>
    </Section>
  );
}

/** `children` appear directly under the next class. */
export function HomeClasses({ home, children }: { home: Home; children: ReactNode }): ReactElement {
  const t = useHomeMessages();
  const now = useSchoolTime();
  const { openScreen } = useScreenNavigation();
  const { todayClasses, upcomingClasses, featuredClass } = arrangeClasses(home.classes, now);
  const isOutdated = now.date > home.lastDate;
  const isListed = (item: ChildClass): boolean => item !== featuredClass;

  return (
    <Stack gap="xl">
      <Stack>
        <UnreadChanges />
        {isOutdated && <Notice tone="warning" title={t('outdatedSchedule')} />}
        {!isOutdated && todayClasses.length === 0 && (
          <Notice tone="neutral" icon={CalendarOff} title={t('noClassesToday')} />
        )}
        {featuredClass && (
          <NextClassCard
            item={featuredClass}
            now={now}
            onPress={() =>
              openScreen('ClassDetail', { classId: featuredClass.id, childId: featuredClass.childId })
            }
          />
        )}
        {children}
      </Stack>
      <ClassSection
        title={t(featuredClass?.date === now.date ? 'alsoToday' : 'today')}
        classes={todayClasses.filter(isListed)}
      />
      <ClassSection title={t('nextClasses')} classes={upcomingClasses.filter(isListed)} showsDate />
    </Stack>
  );
}
