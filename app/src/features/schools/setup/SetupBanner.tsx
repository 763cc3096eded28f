import { SETUP_STEP_COUNT } from '@attendance/contract';
import { useRoute } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { useMembership } from '../../../session/useSession';
import { Notice } from '../../../ui/Notice';
import { useSetupMessages } from './messages';

export function SetupBanner(): ReactElement | null {
  const t = useSetupMessages();
  const route = useRoute();
  const { setupStep } = useMembership();
  const { openScreen } = useScreenNavigation();
  if (route.name !== 'Dashboard' || setupStep === SETUP_STEP_COUNT) {
    return null;
  }
  return (
    <Notice
      icon={ListChecks}
      title={t('bannerTitle')}
      message={t('progress', { step: setupStep + 1, stepCount: SETUP_STEP_COUNT })}
      action={{ label: t('resume'), onPress: () => openScreen('SetupWizard') }}
    />
  );
}
