import type { StatementProblemRow } from '@attendance/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { joinDetails } from '../../../i18n/useFormatters';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/list/ListRow';
import { useSpreadsheetsMessages } from '../../spreadsheets/messages';
import { RowListSection } from '../../spreadsheets/RowListSection';
import { useStatementMessages, useStatementProblemText } from './messages';

interface ProblemsSectionProps {
  problems: StatementProblemRow[];
  totalCount: number;
}

export function ProblemsSection({ problems, totalCount }: ProblemsSectionProps): ReactElement {
  const t = useStatementMessages();
  const tableText = useSpreadsheetsMessages();
  const getProblemText = useStatementProblemText();
  return (
    <RowListSection
      title={t('problems')}
      description={t('problemsHint')}
      items={problems}
      totalCount={totalCount}
      renderRow={({ rowNumber, problem, value, description }) => (
        <ListRow
          leading={<Icon source={CircleAlert} color="negative" />}
          title={getProblemText(problem, { value })}
          subtitle={joinDetails(tableText('row', { rowNumber }), description)}
        />
      )}
    />
  );
}
