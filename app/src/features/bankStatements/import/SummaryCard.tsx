import type { ReactElement } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { HeroCard } from '../../../ui/layout/Card';
import { Row, Stack } from '../../../ui/layout/Stack';
import { Text } from '../../../ui/Text';

interface SummaryCardProps {
  title: string;
  /** Hidden when 0, as is each count. */
  amount: number;
  counts: { label: string; count: number }[];
}

export function SummaryCard({ title, amount, counts }: SummaryCardProps): ReactElement {
  const { formatAmount } = useFormatters();
  return (
    <HeroCard>
      <Stack gap="none">
        <Text variant={amount > 0 ? 'body' : 'heading'} color="onHero" headingLevel={2}>
          {title}
        </Text>
        {amount > 0 && (
          <Text variant="figure" color="onHero" isTabular>
            {formatAmount(amount)}
          </Text>
        )}
      </Stack>
      <Stack gap="xs">
        {counts
          .filter(({ count }) => count > 0)
          .map(({ label, count }) => (
            <Row key={label}>
              <Stack fills>
                <Text color="onHeroMuted">{label}</Text>
              </Stack>
              <Text color="onHero" isStrong isTabular>
                {count}
              </Text>
            </Row>
          ))}
      </Stack>
    </HeroCard>
  );
}
