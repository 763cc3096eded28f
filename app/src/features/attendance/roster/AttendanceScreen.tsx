import type { Roster } from '@attendance/contract';
import Users from 'lucide-react-native/icons/users';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { capitalizeText, joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { useScreenParams } from '../../../navigation/useScreenNavigation';
import { useQueueState } from '../../../offline/useAttendanceQueue';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { useAudience } from '../../../session/useSession';
import { VirtualList } from '../../../ui/list/VirtualList';
import { Notice } from '../../../ui/Notice';
import { QueryStatusScreen } from '../../../ui/screen/QueryStatusScreen';
import { Screen } from '../../../ui/screen/Screen';
import { EmptyState } from '../../../ui/state/EmptyState';
import { getVisibleData } from '../../../ui/state/QueryView';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/tokens';
import { useMarkSubjectSeen } from '../../notifications/useMarkSubjectSeen';
import { formatTimeRange } from '../../timetable/times';
import { useRosterQuery, type RosterData } from '../rosterQueries';
import { buildRosterRows, type RosterRow } from '../rosterRows';
import { useRosterMessages } from './messages';
import { RosterChildDialog } from './RosterChildDialog';
import { RosterFooter } from './RosterFooter';
import { RosterMenu } from './RosterMenu';
import { EditableRosterRow, ReadOnlyRosterRow } from './RosterRowViews';
import { RosterToolbar } from './RosterToolbar';

interface RosterListProps {
  roster: Roster;
  rows: RosterRow[];
  isEditable: boolean;
}

function useRosterRows(data: RosterData | undefined): RosterRow[] {
  const records = useQueueState((state) => state.records);
  return useMemo(() => {
    const unsentMarks = records.flatMap((record) => record.unsentMarks);
    return data ? buildRosterRows(data.roster, data.children, unsentMarks) : [];
  }, [data, records]);
}

function ReadOnlyNotice({ roster }: { roster: Roster }): ReactElement {
  const t = useRosterMessages();
  const { formatDate } = useFormatters();
  return roster.status === 'cancelled' ? (
    <Notice tone="negative" title={t('cancelled')} message={t('cancelledHint')} />
  ) : (
    <Notice title={t('opensOn', { date: formatDate(roster.date, 'short') })} />
  );
}

function ContactsHint(): ReactElement {
  const t = useRosterMessages();
  return (
    <Text variant="secondary" color="muted" align="center" style={{ marginTop: spacing.lg }}>
      {t('contactsHint')}
    </Text>
  );
}

const RosterList = memo(function RosterList({ roster, rows, isEditable }: RosterListProps): ReactElement {
  const t = useRosterMessages();
  const isAdmin = useAudience() === 'admin';
  const [openChildId, setOpenChildId] = useState<string | null>(null);
  const openRow = rows.find(({ child }) => child.id === openChildId);
  return (
    <>
      <VirtualList
        items={rows}
        // A browser's work for each tap grows with the number of mounted segments.
        windowSize={3}
        getKey={({ child }) => child.id}
        header={!isEditable && <ReadOnlyNotice roster={roster} />}
        emptyContent={<EmptyState icon={Users} title={t('emptyTitle')} message={t('emptyMessage')} />}
        footer={rows.length > 0 ? <ContactsHint /> : null}
        renderRow={(row) =>
          isEditable ? (
            <EditableRosterRow row={row} showsAuthor={isAdmin} onOpenChild={setOpenChildId} />
          ) : (
            <ReadOnlyRosterRow row={row} showsAuthor={isAdmin} onOpenChild={setOpenChildId} />
          )
        }
      />
      {openRow && <RosterChildDialog row={openRow} onClose={() => setOpenChildId(null)} />}
    </>
  );
});

export function AttendanceScreen(): ReactElement {
  const t = useRosterMessages();
  const { formatDate } = useFormatters();
  const { classId } = useScreenParams<'Attendance'>();
  const { date: today } = useSchoolTime();
  const query = useRosterQuery(classId);
  const data = getVisibleData(query);
  const rows = useRosterRows(data);
  useMarkSubjectSeen(classId);

  if (!data) {
    return <QueryStatusScreen title={t('title')} query={query} />;
  }
  const { roster } = data;
  const isEditable = roster.status !== 'cancelled' && roster.date <= today;
  const hasControls = isEditable && rows.length > 0;
  return (
    <Screen
      title={roster.groupName}
      subtitle={joinDetails(capitalizeText(formatDate(roster.date, 'weekdayShort')), formatTimeRange(roster))}
      scrolls={false}
      actions={<RosterMenu roster={roster} />}
      toolbar={hasControls && <RosterToolbar classId={classId} rows={rows} />}
      footer={hasControls && <RosterFooter roster={roster} rows={rows} />}
    >
      <RosterList roster={roster} rows={rows} isEditable={isEditable} />
    </Screen>
  );
}
