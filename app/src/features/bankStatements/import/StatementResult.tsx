import type { ApiResult, StatementProblemRow } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/layout/Stack';
import { Screen } from '../../../ui/screen/Screen';
import { useTransferMessages } from '../messages';
import { useStatementMessages } from './messages';
import { ProblemsSection } from './ProblemsSection';
import { SummaryCard } from './SummaryCard';

interface StatementResultProps {
  result: ApiResult<'importStatement'>;
  problems: StatementProblemRow[];
}

export function StatementResult({ result, problems }: StatementResultProps): ReactElement {
  const t = useStatementMessages();
  const transferText = useTransferMessages();
  const { replaceScreen } = useScreenNavigation();
  const hasUnassigned = result.unassignedCount > 0;
  return (
    <Screen title={t('title')}>
      <SummaryCard
        title={t('imported')}
        amount={result.bookedAmount}
        counts={[
          { label: t('booked'), count: result.bookedCount },
          { label: t('unassigned'), count: result.unassignedCount },
          { label: t('linked'), count: result.linkedCount },
          { label: t('problems'), count: result.problemCount },
        ]}
      />
      <Stack gap="sm">
        {hasUnassigned && (
          <Button
            variant="filled"
            label={transferText('assignTransfers')}
            onPress={() => replaceScreen('Transfers')}
          />
        )}
        <Button
          variant={hasUnassigned ? undefined : 'filled'}
          label={t('showArrears')}
          onPress={() => replaceScreen('Billing', { view: 'arrears' })}
        />
      </Stack>
      <ProblemsSection problems={problems} totalCount={result.problemCount} />
    </Screen>
  );
}
