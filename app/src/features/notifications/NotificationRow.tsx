import type { InboxItem, NotificationEvent } from '@attendance/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement, ReactNode } from 'react';
import { IconTile, type IconTileProps } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { RowExcerpt } from '../../ui/list/RowExcerpt';

export const EVENT_TILES: Record<NotificationEvent, IconTileProps> = {
  class_cancelled: { icon: CalendarX, tone: 'negative' },
  class_changed: { icon: CalendarClock, tone: 'warning' },
  post_published: { icon: Megaphone, tone: 'accent' },
  enrolment_decided: { icon: UserPlus, tone: 'accent' },
};

interface NotificationRowProps {
  content: Pick<InboxItem, 'event' | 'title' | 'body'>;
  /** Omitted to show the whole body. */
  bodyLineCount?: number;
  actions?: ReactNode;
  children?: ReactNode;
  onPress: () => void;
}

export function NotificationRow({
  content: { event, title, body },
  bodyLineCount,
  children,
  ...rowProps
}: NotificationRowProps): ReactElement {
  return (
    <ListRow {...rowProps} leading={<IconTile {...EVENT_TILES[event]} />} title={title}>
      <RowExcerpt text={body.replace(/\n+/g, '\n')} lineCount={bodyLineCount} />
      {children}
    </ListRow>
  );
}
