import type { InboxItem, NotificationEvent } from '@attendance/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { IconTile, type IconTileProps } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { RowExcerpt } from '../../ui/list/RowExcerpt';

const EVENT_TILES: Record<NotificationEvent, IconTileProps> = {
  class_cancelled: { icon: CalendarX, tone: 'negative' },
  class_changed: { icon: CalendarClock, tone: 'warning' },
  post_published: { icon: Megaphone, tone: 'accent' },
  enrolment_decided: { icon: UserPlus, tone: 'accent' },
};

interface NotificationRowProps {
  content: Pick<InboxItem, 'event' | 'title' | 'body'>;
  /** Omitted to show the whole body. */
  bodyLineCount?: number;
  /** Replaces the tile with a small icon, which leaves more width for the text. */
  isCompact?: boolean;
  actions?: ReactNode;
  children?: ReactNode;
  onPress: () => void;
}

export function NotificationRow({
  content: { event, title, body },
  bodyLineCount,
  isCompact,
  children,
  ...rowProps
}: NotificationRowProps): ReactElement {
  const { icon, tone } = EVENT_TILES[event];
  const leading = isCompact ? <Icon source={icon} color={tone} /> : <IconTile icon={icon} tone={tone} />;
  return (
    <ListRow {...rowProps} leading={leading} title={title}>
      <RowExcerpt text={body.replace(/\n+/g, '\n')} lineCount={bodyLineCount} />
      {children}
    </ListRow>
  );
}
