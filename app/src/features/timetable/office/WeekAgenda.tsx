import type { ClassSummary, Schedule } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { Button } from '../../../ui/Button';
import type { EmptyStateProps } from '../../../ui/state/EmptyState';
import { Agenda } from '../agenda/Agenda';
import { useScheduleMessages } from '../messages';
import { ManagedClassRow } from './ManagedClassRow';

/** The office's week on a phone. The current week starts at today, with earlier days a tap away. */
export function WeekAgenda({
  week,
  empty,
}: {
  week: Schedule<ClassSummary>;
  empty: EmptyStateProps;
}): ReactElement {
  const t = useScheduleMessages();
  const today = useSchoolTime().date;
  const [isExpanded, setIsExpanded] = useState(false);
  const hidesPastDays =
    !isExpanded &&
    week.classes.some(({ date }) => date < today) &&
    week.classes.some(({ date }) => date >= today);
  return (
    <Agenda
      content={week}
      range={{ firstDate: hidesPastDays ? today : week.firstDate, lastDate: week.lastDate }}
      header={
        hidesPastDays ? (
          <Button variant="plain" label={t('showPast')} onPress={() => setIsExpanded(true)} />
        ) : null
      }
      renderClass={(item) => <ManagedClassRow item={item} />}
      empty={empty}
    />
  );
}
