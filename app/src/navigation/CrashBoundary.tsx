import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useCommonMessages } from '../i18n/commonMessages';
import { defineMessages } from '../i18n/defineMessages';
import { useServices } from '../services';
import { Stack } from '../ui/layout/Stack';
import { EmptyState } from '../ui/state/EmptyState';

const useMessages = defineMessages('crash', {
  title: { en: 'This screen stopped working', pl: 'Ten ekran przestał działać' },
  message: { en: 'Nothing that you saved was lost.', pl: 'Zapisane dane są bezpieczne.' },
});

interface CrashBoundaryProps {
  recoveryLabel: string;
  onRecover: () => unknown;
  children: ReactNode;
}

export function CrashBoundary({ recoveryLabel, onRecover, children }: CrashBoundaryProps): ReactElement {
  const t = useMessages();
  const { platform } = useServices();
  return (
    <ErrorBoundary
      onError={(error) => platform.monitor.reportError(error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <Stack fills justify="center" role="alert">
          <EmptyState
            icon={CircleAlert}
            title={t('title')}
            message={t('message')}
            action={{
              label: recoveryLabel,
              onPress: async () => {
                await onRecover();
                resetErrorBoundary();
              },
            }}
          />
        </Stack>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

function ScreenCrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const common = useCommonMessages();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const canGoBack = navigation.canGoBack();

  async function recoverScreen(): Promise<void> {
    if (canGoBack) {
      navigation.goBack();
    }
    // The crashed screen's queries are now inactive, and their cached data may be the cause.
    await queryClient.refetchQueries({ type: 'inactive' });
  }

  return (
    <CrashBoundary recoveryLabel={common(canGoBack ? 'back' : 'retry')} onRecover={recoverScreen}>
      {children}
    </CrashBoundary>
  );
}

/** The `screenLayout` of every navigator. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenCrashBoundary>{children}</ScreenCrashBoundary>;
}
