import { useRoute } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useAudience, useMembership } from '../../session/useSession';
import { Notice } from '../../ui/Notice';
import { useTrialMessages } from './messages';

export function TrialBanner(): ReactElement | null {
  const t = useTrialMessages();
  const audience = useAudience();
  const route = useRoute();
  const { isTrialExpired } = useMembership();
  const { openScreen } = useScreenNavigation();
  if (audience !== 'admin' || !isTrialExpired || route.name === 'Trial') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Lock}
      title={t('expired')}
      message={t('bannerMessage')}
      action={{ label: t('bannerAction'), onPress: () => openScreen('Trial') }}
    />
  );
}
