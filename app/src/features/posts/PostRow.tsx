import type { PostSummary, PostType } from '@attendance/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { joinDetails, useFormatters } from '../../i18n/useFormatters';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useAudience } from '../../session/useSession';
import { Badge } from '../../ui/Badge';
import { IconTile, type IconTileProps } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { RowExcerpt } from '../../ui/list/RowExcerpt';
import { DateTile } from './DateTile';
import { usePostsMessages } from './messages';

const TYPE_TILES: Record<PostType, IconTileProps> = {
  news: { icon: Megaphone, tone: 'accent' },
  document: { icon: FileText, tone: 'neutral' },
  event: { icon: CalendarDays, tone: 'warning' },
  survey: { icon: ListChecks, tone: 'positive' },
};

interface PostRowProps {
  post: PostSummary;
  isSelected?: boolean;
  /** By default a press opens the post's screen. */
  onPress?: () => void;
}

function PostStatusBadge({ post }: { post: PostSummary }): ReactElement | null {
  const t = usePostsMessages();
  const isAdmin = useAudience() === 'admin';
  if (post.isWithdrawn) {
    return <Badge icon={EyeOff} label={t('withdrawn')} />;
  }
  if (post.isSurveyClosed) {
    return <Badge icon={Lock} label={t('closed')} />;
  }
  if (post.type === 'survey' && !isAdmin) {
    return post.isAnswered ? (
      <Badge tone="positive" icon={Check} label={t('answered')} />
    ) : (
      <Badge tone="warning" icon={Clock} label={t('awaitingAnswer')} />
    );
  }
  return post.isUnread ? <Badge tone="accent" label={t('unread')} /> : null;
}

export function PostRow({ post, isSelected, onPress }: PostRowProps): ReactElement {
  const t = usePostsMessages();
  const { formatDate } = useFormatters();
  const { openScreen } = useScreenNavigation();
  const { eventDate } = post;
  const dateText = eventDate
    ? formatDate(eventDate, 'weekdayShort')
    : formatDate(post.publishedDate, 'short');
  return (
    <ListRow
      leading={eventDate ? <DateTile date={eventDate} /> : <IconTile {...TYPE_TILES[post.type]} />}
      title={post.title}
      subtitle={joinDetails(t(post.type), dateText, post.eventTime)}
      isSelected={isSelected}
      isStruckThrough={post.isWithdrawn}
      onPress={onPress ?? (() => openScreen('PostDetail', { postId: post.id }))}
    >
      <RowExcerpt text={post.excerpt} lineCount={2} />
      <PostStatusBadge post={post} />
    </ListRow>
  );
}
