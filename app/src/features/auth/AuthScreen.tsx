import type { ReactElement, ReactNode } from 'react';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useAudience } from '../../session/useSession';
import { Stack } from '../../ui/layout/Stack';
import { Screen } from '../../ui/screen/Screen';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';
import { useLayout } from '../../ui/theme/useLayout';
import { WelcomePanel } from './WelcomePanel';
import { WideAuthLayout } from './WideAuthLayout';

/** A screen that follows Welcome. On a wide screen, a visitor keeps Welcome's panel beside it. */
export function AuthScreen({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const audience = useAudience();
  const { isWide } = useLayout();
  const { goBack } = useScreenNavigation();
  if (!isWide || audience !== 'visitor') {
    return (
      <Screen title={title}>
        <Stack gap="lg">{children}</Stack>
      </Screen>
    );
  }
  return (
    <Screen title={title} width="wide" isHeaderHidden>
      <WideAuthLayout panel={<WelcomePanel />}>
        <ScreenHeader title={title} onBack={goBack} />
        {children}
      </WideAuthLayout>
    </Screen>
  );
}
