import type { GroupSummary } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useFormatters } from '../../i18n/useFormatters';
import { HeroValue } from '../../ui/HeroValue';
import { HeroCard } from '../../ui/layout/Card';
import { Columns } from '../../ui/layout/Columns';
import { Stack } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { useGroupsMessages } from './messages';
import { useOccupancyText } from './useOccupancyText';

export function GroupSummaryCard({ group }: { group: GroupSummary }): ReactElement {
  const t = useGroupsMessages();
  const common = useCommonMessages();
  const { formatAmount, formatDate } = useFormatters();
  const getOccupancyText = useOccupancyText();
  return (
    <HeroCard>
      <Stack gap="none">
        <Text variant="secondary" color="onHeroMuted">
          {t('placesTaken')}
        </Text>
        <Text variant="figure" color="onHero">
          {getOccupancyText(group)}
        </Text>
      </Stack>
      <Columns minColumnWidth={120}>
        <HeroValue label={common('teacher')} value={group.teacherName ?? t('noTeacher')} />
        <HeroValue label={t('monthlyPrice')} value={formatAmount(group.monthlyPrice)} />
      </Columns>
      <Columns minColumnWidth={120}>
        <HeroValue label={common('firstDate')} value={formatDate(group.firstDate)} />
        <HeroValue label={common('lastDate')} value={group.lastDate ? formatDate(group.lastDate) : '—'} />
      </Columns>
      <Columns minColumnWidth={120}>
        <HeroValue label={t('category')} value={group.category ?? '—'} />
        <HeroValue label={t('makeupWindow')} value={t('dayCount', { count: group.makeupWindowDays })} />
      </Columns>
    </HeroCard>
  );
}
