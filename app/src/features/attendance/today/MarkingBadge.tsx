import type { TeacherClass } from '@attendance/contract';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { Badge } from '../../../ui/Badge';
import { useStatusMessages } from '../attendanceStatus';
import { SaveStateBadge } from '../sync/SaveStateBadge';
import { useLocalSaveState } from '../sync/useLocalSaveState';
import { useTodayMessages } from './messages';
import { hasUnmarkedChildren } from './planDay';

/** How far a class's attendance has got: from not marked, through this device, to the server. */
export function MarkingBadge({ item }: { item: TeacherClass }): ReactElement {
  const t = useTodayMessages();
  const statusText = useStatusMessages();
  const localState = useLocalSaveState(item.id);
  if (localState) {
    return <SaveStateBadge state={localState} />;
  }
  if (item.markedCount === 0) {
    return <Badge icon={CircleDashed} label={statusText('unmarked')} />;
  }
  return hasUnmarkedChildren(item) ? (
    <Badge tone="warning" icon={CircleDashed} label={t('partlyMarked')} />
  ) : (
    <SaveStateBadge state="sent" />
  );
}
