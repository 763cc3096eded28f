import type { SchoolEvent } from '@attendance/contract';
import type { ReactElement } from 'react';
import { joinDetails } from '../../i18n/useFormatters';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { ListRow } from '../../ui/list/ListRow';
import { DateTile } from './DateTile';
import { usePostsMessages } from './messages';

export function EventRow({ event }: { event: SchoolEvent }): ReactElement {
  const t = usePostsMessages();
  const { openScreen } = useScreenNavigation();
  return (
    <ListRow
      leading={<DateTile date={event.date} />}
      title={event.title}
      subtitle={joinDetails(t('event'), event.time ?? t('allDay'), event.place)}
      onPress={() => openScreen('PostDetail', { postId: event.id })}
    />
  );
}
