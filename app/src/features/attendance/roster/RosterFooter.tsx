import type { Mark, Roster } from '@attendance/contract';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useCommonMessages } from '../../../i18n/commonMessages';
import type { ClassDraft } from '../../../offline/attendanceDrafts';
import { useUserStores } from '../../../offline/useAttendanceQueue';
import { useMembership } from '../../../session/useSession';
import { Button } from '../../../ui/Button';
import { Columns } from '../../../ui/layout/Columns';
import { Row } from '../../../ui/layout/Stack';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { useStatusMessages } from '../attendanceStatus';
import { findChange, type RosterRow } from '../rosterRows';
import { useSyncMessages } from '../sync/messages';
import { SaveStateBadge } from '../sync/SaveStateBadge';
import { useLocalSaveState } from '../sync/useLocalSaveState';
import { useRosterMessages } from './messages';
import { useDeferredDraft } from './useDeferredDraft';

interface RosterFooterProps {
  roster: Roster;
  rows: RosterRow[];
}

function listChangedMarks(rows: RosterRow[], draft: ClassDraft | undefined): Mark[] {
  return rows.flatMap((row) => findChange(row, draft) ?? []);
}

/** Counts the draft marks that change a row, and discards the others. */
function useChangeCount(classId: string, rows: RosterRow[]): number {
  const { drafts } = useUserStores();
  const draft = useDeferredDraft(classId);
  const changedMarks = useMemo(() => listChangedMarks(rows, draft), [rows, draft]);
  useEffect(() => {
    const obsoleteMarks = Object.values(draft ?? {}).filter((mark) => !changedMarks.includes(mark));
    if (obsoleteMarks.length > 0) {
      drafts.removeMarks(classId, obsoleteMarks);
    }
  }, [drafts, classId, draft, changedMarks]);
  return changedMarks.length;
}

function SaveStatus({ roster }: { roster: Roster }): ReactElement {
  const t = useStatusMessages();
  const hasStaffMark = roster.entries.some(
    ({ status, isReported }) => status !== null && !(isReported && status === 'excused'),
  );
  const state = useLocalSaveState(roster.id) ?? (hasStaffMark ? 'sent' : null);
  return (
    <Row role="status" aria-live="polite" style={{ flexGrow: 1 }}>
      {state ? (
        <SaveStateBadge state={state} />
      ) : (
        <Text variant="secondary" color="muted">
          {t('unmarked')}
        </Text>
      )}
    </Row>
  );
}

const SaveControls = memo(function SaveControls({
  roster,
  rows,
  changeCount,
}: RosterFooterProps & { changeCount: number }): ReactElement {
  const t = useRosterMessages();
  const common = useCommonMessages();
  const syncText = useSyncMessages();
  const membership = useMembership();
  const { queue, drafts } = useUserStores();
  const [hasStorageFailed, setHasStorageFailed] = useState(false);

  async function saveMarks(): Promise<void> {
    const marks = listChangedMarks(rows, drafts.store.getState()[roster.id]);
    if (marks.length === 0) {
      return;
    }
    const childNames = Object.fromEntries(rows.map(({ child }) => [child.id, child.name]));
    try {
      await queue.saveBatch({ membershipId: membership.id, markedClass: roster, marks, childNames });
    } catch {
      setHasStorageFailed(true);
      return;
    }
    setHasStorageFailed(false);
    drafts.removeMarks(roster.id, marks);
    AccessibilityInfo.announceForAccessibility(syncText('unsent'));
  }

  return (
    <>
      {hasStorageFailed && changeCount > 0 && (
        <Notice tone="negative" title={t('storageFailed')} message={t('storageFailedHint')} />
      )}
      <Columns minColumnWidth={130} gap="sm">
        <SaveStatus roster={roster} />
        <Button
          variant="filled"
          label={changeCount > 0 ? t('saveCount', { count: changeCount }) : common('save')}
          isDisabled={changeCount === 0}
          onPress={saveMarks}
        />
      </Columns>
    </>
  );
});

export function RosterFooter({ roster, rows }: RosterFooterProps): ReactElement {
  return <SaveControls roster={roster} rows={rows} changeCount={useChangeCount(roster.id, rows)} />;
}
