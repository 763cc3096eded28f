import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo, useDeferredValue, type ReactElement } from 'react';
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

const HeadcountText = memo(function HeadcountText(counts: { present: number; total: number }): ReactElement {
  const t = useRosterMessages();
  return (
    <Stack gap="none" accessible>
      <Text variant="heading">{t('presentCount', counts)}</Text>
      <Text variant="caption" color="muted">
        {t('presentCaption')}
      </Text>
    </Stack>
  );
});

function Headcount({ classId, rows }: RosterToolbarProps): ReactElement {
  const presentCount = useDraftState(
    (state) => rows.filter((row) => getDisplayedStatus(row, state[classId]) === 'present').length,
  );
  return <HeadcountText present={useDeferredValue(presentCount)} total={rows.length} />;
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
