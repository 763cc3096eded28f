import { addMonths } from '@attendance/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { defineMessages } from '../../i18n/defineMessages';
import { capitalizeText, useFormatters } from '../../i18n/useFormatters';
import { IconButton } from '../Button';
import { Row } from '../layout/Stack';
import { Text } from '../Text';
import { radius } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';

const useMessages = defineMessages('monthStepper', {
  previousMonth: { en: 'Previous month', pl: 'Poprzedni miesiąc' },
  nextMonth: { en: 'Next month', pl: 'Następny miesiąc' },
});

interface MonthStepperProps {
  /** YYYY-MM. */
  month: string;
  minMonth?: string;
  maxMonth?: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, minMonth, maxMonth, onChange }: MonthStepperProps): ReactElement {
  const t = useMessages();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  return (
    <Row justify="space-between" style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={t('previousMonth')}
        isDisabled={month === minMonth}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text isStrong align="center" aria-live="polite">
        {capitalizeText(formatDate(month, 'month'))}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('nextMonth')}
        isDisabled={month === maxMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { backgroundColor: colors.surface, borderRadius: radius.card },
}));
