import type { ReactElement } from 'react';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useFormatters } from '../../../i18n/useFormatters';
import type { NamedJournalRecord } from '../../../offline/journal';
import { useQueueState, useUserStores } from '../../../offline/useAttendanceQueue';
import { Button } from '../../../ui/Button';
import { Columns } from '../../../ui/layout/Columns';
import { Section } from '../../../ui/layout/Section';
import { Stack } from '../../../ui/layout/Stack';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { Notice } from '../../../ui/Notice';
import { Dialog } from '../../../ui/overlay/Dialog';
import { StatusBadge } from '../StatusBadge';
import { useSyncMessages } from './messages';

function RefusedRecord({ record }: { record: NamedJournalRecord }): ReactElement {
  const t = useSyncMessages();
  const common = useCommonMessages();
  const { formatDateTime } = useFormatters();
  const { queue } = useUserStores();
  const { groupName, date, startTime } = record.markedClass;
  const reasons = [...new Set(record.refusedMarks.map(({ reason }) => reason))];
  return (
    <Section title={groupName} description={formatDateTime({ date, time: startTime })}>
      {reasons.map((reason) => (
        <Stack key={reason} gap="sm">
          <Notice tone="negative" title={t(reason)} />
          <List>
            {record.refusedMarks
              .filter((mark) => mark.reason === reason)
              .map(({ childId, status }) => (
                <ListRow
                  key={childId}
                  title={record.childNames[childId] ?? common('child')}
                  trailing={<StatusBadge status={status} />}
                />
              ))}
          </List>
        </Stack>
      ))}
      <Columns minColumnWidth={150} gap="sm">
        <Button label={common('resend')} onPress={() => queue.resendRefusals(record)} />
        <Button variant="destructive" label={t('dismiss')} onPress={() => queue.dismissRefusals(record)} />
      </Columns>
    </Section>
  );
}

export function RefusedMarksDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useSyncMessages();
  const records = useQueueState((state) => state.records);
  return (
    <Dialog title={t('refusedTitle')} onClose={onClose}>
      {records
        .filter(({ refusedMarks }) => refusedMarks.length > 0)
        .map((record) => (
          <RefusedRecord key={record.batchId} record={record} />
        ))}
    </Dialog>
  );
}
