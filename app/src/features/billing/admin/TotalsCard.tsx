import type { ReactElement, ReactNode } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { Card } from '../../../ui/layout/Card';
import { Row, Stack } from '../../../ui/layout/Stack';
import { Text } from '../../../ui/Text';

interface Total {
  label: string;
  amount: number;
}

interface TotalsCardProps extends Total {
  /** Parts of 0 are left out. */
  parts?: Total[];
  children?: ReactNode;
}

export function TotalsCard({ label, amount, parts = [], children }: TotalsCardProps): ReactElement {
  const { formatAmount } = useFormatters();
  return (
    <Card>
      <Stack gap="xs">
        <Stack gap="none">
          <Text variant="secondary" color="muted">
            {label}
          </Text>
          <Text variant="figure">{formatAmount(amount)}</Text>
        </Stack>
        {parts
          .filter((part) => part.amount !== 0)
          .map((part) => (
            <Row key={part.label} wraps justify="space-between">
              <Text variant="secondary" color="muted">
                {part.label}
              </Text>
              <Text variant="secondary" isStrong isTabular>
                {formatAmount(part.amount)}
              </Text>
            </Row>
          ))}
      </Stack>
      {children}
    </Card>
  );
}
