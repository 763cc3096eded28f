import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useErrorText } from '../../i18n/useErrorText';
import { Notice } from '../Notice';
import { radius, spacing } from '../theme/tokens';
import { useOverlayStore, type ToastContent } from './overlayStore';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 7000;

export function Toast({ content }: { content: ToastContent }): ReactElement {
  const insets = useSafeAreaInsets();
  const getErrorText = useErrorText();
  const isError = 'error' in content;
  const text = isError ? getErrorText(content.error) : content.text;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(
      () => useOverlayStore.setState({ toast: null }),
      isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [content, isError, text]);

  return (
    <View style={[styles.position, { top: insets.top + spacing.sm }]}>
      <View style={styles.toast}>
        <Notice tone={isError ? 'negative' : 'positive'} title={text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 420,
    borderRadius: radius.card,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.22)',
  },
});
