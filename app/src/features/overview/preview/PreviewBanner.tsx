import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { setPendingPath } from '../../../navigation/pendingPath';
import { useServices } from '../../../services';
import { useSessionState } from '../../../session/useSession';
import { Notice } from '../../../ui/Notice';
import { usePreviewMessages } from './messages';

export function PreviewBanner(): ReactElement | null {
  const t = usePreviewMessages();
  const { session } = useServices();
  const preview = useSessionState((state) => state.preview);

  function exitPreview(guardianId: string): void {
    setPendingPath(`/families/${guardianId}`);
    session.setPreview(null);
  }

  return (
    preview && (
      <Notice
        tone="warning"
        icon={Eye}
        title={t('banner', { name: preview.guardianName })}
        message={t('readOnly')}
        action={{
          label: t('exit'),
          accessibilityLabel: t('exitPreview'),
          onPress: () => exitPreview(preview.guardianId),
        }}
      />
    )
  );
}
