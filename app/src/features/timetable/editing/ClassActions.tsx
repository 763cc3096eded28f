import type { ManagedClass } from '@attendance/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { Button } from '../../../ui/Button';
import { Columns } from '../../../ui/layout/Columns';
import { requestConfirmation } from '../../../ui/overlay/overlayStore';
import { useClashConfirmation } from '../useClashConfirmation';
import { CancelClassDialog } from './CancelClassDialog';
import { EditClassDialog } from './EditClassDialog';
import { useEditingMessages } from './messages';

export function ClassActions({ item }: { item: ManagedClass }): ReactElement {
  const t = useEditingMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const runWithClashConfirmation = useClashConfirmation();
  const now = useSchoolTime().instant;
  const [dialog, setDialog] = useState<'edit' | 'cancel' | null>(null);
  const hasEnded = item.endsAt <= now;

  async function confirmRestoration(): Promise<void> {
    const message = hasEnded ? undefined : t('notificationHint');
    const isConfirmed = await requestConfirmation({
      title: t('restoreTitle'),
      message,
      confirmLabel: common('restore'),
    });
    if (isConfirmed) {
      await runWithClashConfirmation((allowsClashes) =>
        write('restoreClass', { classId: item.id, allowsClashes }),
      );
    }
  }

  return (
    <>
      {item.status === 'cancelled' ? (
        <Button icon={Undo2} label={t('restoreClass')} onPress={confirmRestoration} />
      ) : (
        <Columns minColumnWidth={240} gap="sm">
          {!hasEnded && (
            <Button
              variant="filled"
              icon={CalendarClock}
              label={t('editClass')}
              onPress={() => setDialog('edit')}
            />
          )}
          <Button
            variant="destructive"
            icon={CalendarX}
            label={t('cancelClass')}
            onPress={() => setDialog('cancel')}
          />
        </Columns>
      )}
      {dialog === 'edit' && (
        <EditClassDialog
          item={item}
          seriesLastDate={item.startsAt > now ? item.seriesLastDate : null}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'cancel' && <CancelClassDialog item={item} onClose={() => setDialog(null)} />}
    </>
  );
}
