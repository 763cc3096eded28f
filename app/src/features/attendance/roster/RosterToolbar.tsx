import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo, type ReactElement } from 'react';
import type { ClassDraft } from '../../../offline/attendanceDrafts';
import { useUserStores } from '../../../offline/useAttendanceQueue';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { Row, Stack } from '../../../ui/layout/Stack';
import { Text } from '../../../ui/Text';
import { createAllPresentMarks, getDisplayedStatus, type RosterRow } from '../rosterRows';
import { useRosterMessages } from './messages';
import { useDeferredDraft } from './useDeferredDraft';

interface RosterToolbarProps {
  classId: string;
  rows: RosterRow[];
}

const HeadcountText = memo(function HeadcountText({
  rows,
  draft,
}: {
  rows: RosterRow[];
  draft?: ClassDraft;
}): ReactElement {
  const t = useRosterMessages();
  const presentRows = rows.filter((row) => getDisplayedStatus(row, draft) === 'present');
  return (
    <Stack gap="none" accessible>
      <Text variant="heading">{t('presentCount', { present: presentRows.length, total: rows.length })}</Text>
      <Text variant="caption" color="muted">
        {t('presentCaption')}
      </Text>
    </Stack>
  );
});

function Headcount({ classId, rows }: RosterToolbarProps): ReactElement {
  return <HeadcountText rows={rows} draft={useDeferredDraft(classId)} />;
}

export function RosterToolbar({ classId, rows }: RosterToolbarProps): ReactElement {
  const t = useRosterMessages();
  const { clock, platform } = useServices();
  const { drafts } = useUserStores();

  function markAllPresent(): void {
    platform.playSelectionFeedback();
    drafts.addMarks(classId, createAllPresentMarks(rows, drafts.store.getState()[classId], clock.now()));
  }

  return (
    <Row wraps justify="space-between">
      <Headcount classId={classId} rows={rows} />
      <Button icon={CheckCheck} label={t('allPresent')} onPress={markAllPresent} />
    </Row>
  );
}
