import { useEffect, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { monitorConnectivity } from './api/connectivity';
import { useCommonMessages } from './i18n/commonMessages';
import { useLanguage } from './i18n/defineMessages';
import { CrashBoundary } from './navigation/CrashBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { UserQueryProvider } from './offline/UserQueryProvider';
import { ServicesContext, type Services } from './services';
import { useTheme } from './ui/theme/useTheme';

interface AppProps {
  services: Services;
  restoration: Promise<void>;
}

export function App({ services, restoration }: AppProps): ReactElement | null {
  const { platform } = services;
  const { colors, isDark } = useTheme();
  const common = useCommonMessages();
  const language = useLanguage();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoration.then(() => setIsRestored(true));
  }, [restoration]);
  useEffect(() => monitorConnectivity(platform), [platform]);
  useEffect(() => {
    platform.applyAppearance({
      language,
      isDark,
      backgroundColor: colors.background,
      focusColor: colors.text,
    });
  }, [platform, language, isDark, colors]);

  if (!isRestored) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: colors.background }}>
        <UserQueryProvider>
          <CrashBoundary recoveryLabel={common('retry')} onRecover={platform.restartApp}>
            <RootNavigator />
          </CrashBoundary>
        </UserQueryProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
