import type { FamilyImportTotals } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { HeroCard } from '../../ui/layout/Card';
import { Row, Stack } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { useImportsMessages } from './messages';

const DETAIL_KEYS = [
  'guardianCount',
  'groupCount',
  'enrolmentCount',
  'debtAmount',
  'creditAmount',
  'existingChildCount',
  'safetyNoteCount',
  'skippedRowCount',
] as const;

export function TotalsPanel({ title, totals }: { title: string; totals: FamilyImportTotals }): ReactElement {
  const t = useImportsMessages();
  const { formatAmount } = useFormatters();
  return (
    <HeroCard>
      <Stack gap="none" role="status">
        <Text variant="secondary" color="onHeroMuted">
          {title}
        </Text>
        <Text variant="figure" color="onHero">
          {t('children', { count: totals.childCount })}
        </Text>
      </Stack>
      <Stack gap="xs">
        {DETAIL_KEYS.filter((key) => totals[key] > 0).map((key) => (
          <Row key={key} justify="space-between" wraps>
            <Text color={key === 'skippedRowCount' ? 'highlight' : 'onHeroMuted'}>{t(key)}</Text>
            <Text color="onHero" isStrong isTabular>
              {key === 'debtAmount' || key === 'creditAmount' ? formatAmount(totals[key]) : totals[key]}
            </Text>
          </Row>
        ))}
      </Stack>
    </HeroCard>
  );
}
