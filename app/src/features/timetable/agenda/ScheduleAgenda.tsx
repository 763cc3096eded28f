import type { Schedule } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useFormatters } from '../../../i18n/useFormatters';
import { Notice } from '../../../ui/Notice';
import { LoadingState } from '../../../ui/state/QueryView';
import { useScheduleMessages } from '../messages';
import { Agenda, type AgendaProps } from './Agenda';
import type { AgendaClass } from './agendaDays';
import type { ScheduleState } from './useSchedule';

interface ScheduleAgendaProps<Item> extends Omit<AgendaProps<Item>, 'content' | 'footer'> {
  schedule: Schedule<Item>;
  state: Omit<ScheduleState<unknown>, 'query'>;
}

/** The agenda of a guardian or a teacher, with the school's events. */
export function ScheduleAgenda<Item extends AgendaClass>({
  schedule,
  state: { isStored, remainder },
  ...agendaProps
}: ScheduleAgendaProps<Item>): ReactElement {
  const t = useScheduleMessages();
  const { formatDate } = useFormatters();
  const { firstDate, lastDate } = schedule;
  const { data: events } = useApiQuery('listEvents', isStored ? {} : { firstDate, lastDate }, {
    isPersisted: isStored,
  });
  const footer = (
    <>
      {remainder === 'loading' && <LoadingState />}
      {remainder === 'unavailable' && (
        <Notice
          tone="neutral"
          title={t('partialSchedule', { firstDate: formatDate(firstDate), lastDate: formatDate(lastDate) })}
        />
      )}
    </>
  );
  return <Agenda {...agendaProps} content={{ ...schedule, events }} footer={footer} />;
}
