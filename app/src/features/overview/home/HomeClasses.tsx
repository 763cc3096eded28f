import type { ChildClass, Home } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';
import { Notice } from '../../../ui/Notice';
import { ChildClassBadges, hasChildClassBadges } from '../../attendance/ChildClassBadges';
import { ClassRow } from '../../timetable/ClassRow';
import { arrangeClasses } from './arrangeClasses';
import { useHomeMessages } from './messages';
import { NextClassCard } from './NextClassCard';

export function HomeClasses({ home }: { home: Home }): ReactElement {
  const t = useHomeMessages();
  const now = useSchoolTime();
  const { openScreen } = useScreenNavigation();
  const { todayClasses, upcomingClasses, featuredClass } = arrangeClasses(home.classes, now);
  const openClass = ({ id, childId }: ChildClass): void =>
    openScreen('ClassDetail', { classId: id, childId });

  function renderSection(title: string, classes: ChildClass[]): ReactElement {
    const rowClasses = classes.filter((item) => item !== featuredClass);
    return (
      <Section title={title}>
        {featuredClass && classes.includes(featuredClass) && (
          <NextClassCard item={featuredClass} now={now} onPress={() => openClass(featuredClass)} />
        )}
        {rowClasses.length > 0 && (
          <List>
            {rowClasses.map((item) => (
              <ClassRow
                key={item.id + item.childId}
                item={item}
                childName={item.childName}
                showsDate={item.date !== now.date}
                onPress={() => openClass(item)}
              >
                {hasChildClassBadges(item) && <ChildClassBadges item={item} />}
              </ClassRow>
            ))}
          </List>
        )}
      </Section>
    );
  }

  if (now.date > home.lastDate) {
    return <Notice tone="warning" title={t('outdatedSchedule')} />;
  }
  if (todayClasses.length === 0) {
    return upcomingClasses.length > 0 ? (
      renderSection(t('noClassesToday'), upcomingClasses)
    ) : (
      <Notice tone="neutral" title={t('noClassesToday')} />
    );
  }
  return (
    <>
      {renderSection(t('today'), todayClasses)}
      {upcomingClasses.length > 0 && renderSection(t('nextClasses'), upcomingClasses)}
    </>
  );
}
