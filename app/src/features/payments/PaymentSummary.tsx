import { OPERATOR_NAMES, type OnlinePayment } from '@attendance/contract';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { Icon, type IconSource } from '../../ui/Icon';
import { Card } from '../../ui/layout/Card';
import { Stack } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme/colors';
import { radius, spacing } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { Badge } from '../../ui/Badge';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { usePaymentsMessages } from './messages';

const STATUS_STYLES: Record<OnlinePayment['status'], { icon: IconSource; tone: Tone }> = {
  succeeded: { icon: Check, tone: 'positive' },
  pending: { icon: Hourglass, tone: 'warning' },
  failed: { icon: X, tone: 'negative' },
  voided: { icon: Ban, tone: 'neutral' },
};

export function PaymentSummary({ payment }: { payment: OnlinePayment }): ReactElement {
  const t = usePaymentsMessages();
  const { formatAmount } = useFormatters();
  const { colors } = useTheme();
  const { status } = payment;
  const { icon, tone } = STATUS_STYLES[status];
  return (
    <Card style={styles.card}>
      <View style={[styles.disc, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Icon source={icon} color={tone} size={32} />
      </View>
      <Stack gap="xs" role="status" aria-live="polite">
        <Text variant="heading" headingLevel={2} color={tone} align="center">
          {t(`${status}Title`)}
        </Text>
        <Text variant="figure" isTabular isStruckThrough={status === 'voided'} align="center">
          {formatAmount(payment.amount)}
        </Text>
      </Stack>
      <Text variant="secondary" color="muted" align="center">
        {t(`${status}Message`, { operator: OPERATOR_NAMES[payment.operator] })}
      </Text>
      {payment.isSandbox && <Badge tone="warning" icon={FlaskConical} label={t('sandboxTitle')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  disc: { padding: spacing.lg, borderRadius: radius.pill },
});
