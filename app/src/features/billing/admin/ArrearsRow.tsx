import type { FamilyArrears } from '@attendance/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { ContactButtons } from '../../../ui/ContactButtons';
import { Row, Stack } from '../../../ui/layout/Stack';
import { RowBody } from '../../../ui/list/RowBody';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/tokens';
import { createThemedStyles } from '../../../ui/theme/useTheme';
import { Touchable } from '../../../ui/Touchable';
import { AmountText } from '../AmountText';
import { useAdminBillingMessages } from './messages';
import { useSendReminders } from './useSendReminders';

const SEVERE_DAYS_LATE = 30;

interface ArrearsRowProps {
  family: FamilyArrears;
  today: string;
  isSelected: boolean;
  onPress: () => void;
  onRecord: () => void;
}

export function ArrearsRow({ family, today, isSelected, onPress, onRecord }: ArrearsRowProps): ReactElement {
  const t = useAdminBillingMessages();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const sendReminders = useSendReminders();
  const { guardianName: name, email, daysLate, lastReminderDate } = family;
  const noReminderText = t(email ? 'notReminded' : 'noEmail');
  return (
    <Stack gap="none" style={isSelected && styles.selected}>
      <Touchable onPress={onPress} style={styles.summary}>
        <Row>
          <RowBody
            title={name}
            titleProps={{ isStrong: true }}
            description={family.childNames.join(', ')}
            trailing={<AmountText amount={family.amount} />}
          />
        </Row>
        <Row wraps>
          <Badge
            icon={CircleAlert}
            tone={daysLate >= SEVERE_DAYS_LATE ? 'negative' : 'warning'}
            label={t('daysLate', { count: daysLate })}
          />
          <Text variant="caption" color="muted">
            {lastReminderDate
              ? t('remindedOn', { date: formatDate(lastReminderDate, 'short') })
              : noReminderText}
          </Text>
        </Row>
      </Touchable>
      <Row wraps gap="none" style={styles.actions}>
        <Button
          variant="plain"
          icon={Banknote}
          label={t('record')}
          accessibilityLabel={t('recordPersonPayment', { name })}
          onPress={onRecord}
        />
        <Button
          variant="plain"
          icon={BellRing}
          label={t('remind')}
          accessibilityLabel={t('remindPerson', { name })}
          isDisabled={email === null || lastReminderDate === today}
          onPress={() => sendReminders(family)}
        />
        <Stack style={styles.call}>
          <ContactButtons name={name} phone={family.phone} />
        </Stack>
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selected: { backgroundColor: colors.accentTint },
  summary: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  actions: { paddingLeft: spacing.sm },
  call: { marginLeft: 'auto' },
}));
