import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState, type ReactElement } from 'react';
import { useIsOnline } from '../../../api/connectivity';
import { joinDetails } from '../../../i18n/useFormatters';
import { useQueueState, useUnsentMarkCount } from '../../../offline/useAttendanceQueue';
import { Notice } from '../../../ui/Notice';
import { useSyncMessages } from './messages';
import { RefusedMarksDialog } from './RefusedMarksDialog';
import { useCacheAgeText } from './useCacheAgeText';

// A send that finishes sooner than this does not shift the screen.
const SENDING_NOTICE_DELAY_MS = 1500;

function OfflineNotice({ unsentCount }: { unsentCount: number }): ReactElement {
  const t = useSyncMessages();
  const connectionText = joinDetails(t('noConnection'), useCacheAgeText());
  return unsentCount > 0 ? (
    <Notice
      tone="warning"
      icon={CloudOff}
      title={t('unsentCount', { count: unsentCount })}
      message={connectionText}
    />
  ) : (
    <Notice tone="neutral" icon={CloudOff} title={connectionText} />
  );
}

function SendingNotice({ unsentCount }: { unsentCount: number }): ReactElement | null {
  const t = useSyncMessages();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SENDING_NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible ? (
    <Notice
      tone="warning"
      icon={CloudUpload}
      title={t('unsentCount', { count: unsentCount })}
      message={t('retrying')}
    />
  ) : null;
}

function RefusedNotice({ refusedCount }: { refusedCount: number }): ReactElement {
  const t = useSyncMessages();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Notice
        tone="negative"
        title={t('refusedCount', { count: refusedCount })}
        action={{ label: t('show'), onPress: () => setIsDialogOpen(true) }}
      />
      {isDialogOpen && <RefusedMarksDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

/** Shows on every screen that the device is offline, and the counts of unsent and refused marks. */
export function SyncBanner(): ReactElement {
  const isOnline = useIsOnline();
  const unsentCount = useUnsentMarkCount();
  const refusedCount = useQueueState(
    ({ records }) => records.flatMap(({ refusedMarks }) => refusedMarks).length,
  );
  return (
    <>
      {!isOnline && <OfflineNotice unsentCount={unsentCount} />}
      {isOnline && unsentCount > 0 && <SendingNotice unsentCount={unsentCount} />}
      {refusedCount > 0 && <RefusedNotice refusedCount={refusedCount} />}
    </>
  );
}
