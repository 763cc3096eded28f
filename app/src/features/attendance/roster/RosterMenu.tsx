import type { Roster } from '@attendance/contract';
import Repeat from 'lucide-react-native/icons/repeat';
import Table from 'lucide-react-native/icons/table-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { useUserStores } from '../../../offline/useAttendanceQueue';
import { useMembership } from '../../../session/useSession';
import { ActionMenu } from '../../../ui/overlay/ActionMenu';
import { useGrantMakeups } from '../../makeups/useGrantMakeups';
import { useLocalSaveState } from '../sync/useLocalSaveState';
import { useRosterMessages } from './messages';

export function RosterMenu({ roster }: { roster: Roster }): ReactElement | null {
  const t = useRosterMessages();
  const { openScreen } = useScreenNavigation();
  const { drafts } = useUserStores();
  const membership = useMembership();
  const grantMakeups = useGrantMakeups();
  const hasDraft = useLocalSaveState(roster.id) === 'draft';
  const isSubstitute = roster.hasSubstitute && roster.teacherId === membership.id;
  if (isSubstitute && !hasDraft) {
    return null;
  }
  return (
    <ActionMenu
      title={roster.groupName}
      actions={[
        !isSubstitute && {
          label: t('groupHistory'),
          icon: Table,
          onPress: () => openScreen('GroupHistory', { groupId: roster.groupId }),
        },
        membership.role === 'admin' && {
          label: t('grantMakeups'),
          icon: Repeat,
          onPress: () => grantMakeups(roster.id),
        },
        hasDraft && {
          label: t('discardDraft'),
          icon: Undo,
          isDestructive: true,
          onPress: () => drafts.removeMarks(roster.id, drafts.getMarks(roster.id)),
        },
      ]}
    />
  );
}
