import type { ChildClass, Home } from '@attendance/contract';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement, ReactNode } from 'react';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { Section } from '../../../ui/layout/Section';
import { Stack } from '../../../ui/layout/Stack';
import { List } from '../../../ui/list/List';
import { Notice } from '../../../ui/Notice';
import { ChildClassBadges, hasChildClassBadges } from '../../attendance/ChildClassBadges';
import { UnreadChanges } from '../../notifications/UnreadChanges';
import { ClassRow } from '../../timetable/ClassRow';
import { arrangeClasses } from './arrangeClasses';
import { useHomeMessages } from './messages';
import { NextClassCard } from './NextClassCard';

interface ClassSectionProps {
  title: string;
  classes: ChildClass[];
  showsDate?: boolean;
  onOpen: (item: ChildClass) => void;
}

function ClassSection({ title, classes, showsDate, onOpen }: ClassSectionProps): ReactElement | null {
  if (classes.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <List>
        {classes.map((item) => (
          <ClassRow
            key={item.id + item.childId}
            item={item}
            childName={item.childName}
            showsDate={showsDate}
            onPress={() => onOpen(item)}
          >
            {hasChildClassBadges(item) && <ChildClassBadges item={item} />}
          </ClassRow>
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
  const openClass = ({ id, childId }: ChildClass): void =>
    openScreen('ClassDetail', { classId: id, childId });

  return (
    <Stack gap="xl">
      <Stack>
        <UnreadChanges />
        {isOutdated && <Notice tone="warning" title={t('outdatedSchedule')} />}
        {!isOutdated && todayClasses.length === 0 && (
          <Notice tone="neutral" icon={CalendarOff} title={t('noClassesToday')} />
        )}
        {featuredClass && (
          <NextClassCard item={featuredClass} now={now} onPress={() => openClass(featuredClass)} />
        )}
        {children}
      </Stack>
      <ClassSection
        title={t(featuredClass?.date === now.date ? 'alsoToday' : 'today')}
        classes={todayClasses.filter(isListed)}
        onOpen={openClass}
      />
      <ClassSection
        title={t('nextClasses')}
        classes={upcomingClasses.filter(isListed)}
        showsDate
        onOpen={openClass}
      />
    </Stack>
  );
}
