import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconSource } from './Icon';
import { Row, Stack } from './layout/Stack';
import { Text } from './Text';
import type { Tone } from './theme/colors';
import { radius, spacing } from './theme/tokens';
import { useTheme } from './theme/useTheme';

const TONE_ICONS: Record<Tone, IconSource> = {
  neutral: Info,
  accent: Info,
  positive: CircleCheck,
  warning: TriangleAlert,
  negative: CircleAlert,
};

interface NoticeProps {
  title: string;
  message?: string | null;
  tone?: Tone;
  icon?: IconSource;
  action?: ButtonProps;
}

/** An inline message. Screen readers announce it when it appears or changes; VoiceOver only an error. */
export function Notice({ title, message, tone = 'accent', icon, action }: NoticeProps): ReactElement {
  const { colors } = useTheme();

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios' && tone === 'negative') {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [tone, title]);

  return (
    <Row
      wraps
      gap="none"
      justify="flex-end"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Row gap="md" align="flex-start" style={styles.content}>
        <Icon source={icon ?? TONE_ICONS[tone]} color={tone} />
        <Stack gap="none" fills role={tone === 'negative' ? 'alert' : 'status'} aria-live="polite">
          <Text variant="secondary" isStrong color={tone}>
            {title}
          </Text>
          {message ? <Text variant="secondary">{message}</Text> : null}
        </Stack>
      </Row>
      {action && <Button variant="plain" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.card, paddingHorizontal: spacing.md },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: spacing.md },
});
