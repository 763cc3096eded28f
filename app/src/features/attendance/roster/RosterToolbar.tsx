import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useDraftState, useUserStores } from '../../../offline/useAttendanceQueue';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { Row, Stack } from '../../../ui/layout/Stack';
import { Text } from '../../../ui/Text';
import { createAllPresentMarks, getDisplayedStatus, type RosterRow } from '../rosterRows';
import { useRosterMessages } from './messages';

interface RosterToolbarProps {
  classId: string;
  rows: RosterRow[];
}

function Headcount({ classId, rows }: RosterToolbarProps): ReactElement {
  const t = useRosterMessages();
  const presentCount = useDraftState(
    (state) => rows.filter((row) => getDisplayedStatus(row, state[classId]) === 'present').length,
  );
  return (
    <Stack gap="none" accessible>
      <Text variant="heading">{t('presentCount', { present: presentCount, total: rows.length })}</Text>
      <Text variant="caption" color="muted">
        {t('presentCaption')}
      </Text>
    </Stack>
  );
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
