import { addMonths } from '@attendance/contract';
import type { ReactElement, ReactNode } from 'react';
import { defineMessages } from '../../i18n/defineMessages';
import { capitalizeText, useFormatters } from '../../i18n/useFormatters';
import { Text } from '../Text';
import { Stepper } from './Stepper';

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
  /** Shown after the month's name. */
  children?: ReactNode;
}

export function MonthStepper({
  month,
  minMonth,
  maxMonth,
  onChange,
  children,
}: MonthStepperProps): ReactElement {
  const t = useMessages();
  const { formatDate } = useFormatters();
  return (
    <Stepper
      previous={{
        label: t('previousMonth'),
        isDisabled: month === minMonth,
        onPress: () => onChange(addMonths(month, -1)),
      }}
      next={{
        label: t('nextMonth'),
        isDisabled: month === maxMonth,
        onPress: () => onChange(addMonths(month, 1)),
      }}
    >
      <Text isStrong aria-live="polite">
        {capitalizeText(formatDate(month, 'month'))}
      </Text>
      {children}
    </Stepper>
  );
}
