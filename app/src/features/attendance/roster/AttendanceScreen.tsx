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
import { Screen } from '../../../ui/screen/Screen';
import { EmptyState } from '../../../ui/state/EmptyState';
import { getVisibleData, QueryView } from '../../../ui/state/QueryView';
import { useRosterQuery, type RosterData } from '../rosterQueries';
import { buildRosterRows, type RosterRow } from '../rosterRows';
import { useRosterMessages } from './messages';
import { RosterChildDialog } from './RosterChildDialog';
import { RosterFooter } from './RosterFooter';
import { RosterMenu } from './RosterMenu';
import { RosterRowView } from './RosterRowView';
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

const RosterList = memo(function RosterList({ roster, rows, isEditable }: RosterListProps): ReactElement {
  const t = useRosterMessages();
  const isAdmin = useAudience() === 'admin';
  const [openChildId, setOpenChildId] = useState<string | null>(null);
  const openRow = rows.find(({ child }) => child.id === openChildId);
  return (
    <>
      <VirtualList
        items={rows}
        getKey={({ child }) => child.id}
        header={!isEditable && <ReadOnlyNotice roster={roster} />}
        emptyContent={<EmptyState icon={Users} title={t('emptyTitle')} message={t('emptyMessage')} />}
        renderRow={(row) => (
          <RosterRowView
            row={row}
            isEditable={isEditable}
            showsAuthor={isAdmin}
            onOpenChild={setOpenChildId}
          />
        )}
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

  if (!data) {
    return (
      <Screen title={t('title')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const { roster } = data;
  const isEditable = roster.status !== 'cancelled' && roster.date <= today;
  const hasControls = isEditable && rows.length > 0;
  return (
    <Screen
      title={roster.groupName}
      subtitle={joinDetails(
        capitalizeText(formatDate(roster.date, 'weekdayShort')),
        `${roster.startTime}–${roster.endTime}`,
      )}
      scrolls={false}
      actions={<RosterMenu roster={roster} />}
      toolbar={hasControls && <RosterToolbar classId={classId} rows={rows} />}
      footer={hasControls && <RosterFooter roster={roster} rows={rows} />}
    >
      <RosterList roster={roster} rows={rows} isEditable={isEditable} />
    </Screen>
  );
}
