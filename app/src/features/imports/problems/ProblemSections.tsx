import {
  FAMILY_HEADINGS,
  LIMITS,
  MAX_CHILDREN_PER_GUARDIAN,
  MAX_SAFETY_NOTE_LENGTH,
} from '@attendance/contract';
import type { FamilyImportPreview, ImportProblem } from '@attendance/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useLanguage } from '../../../i18n/defineMessages';
import { joinDetails } from '../../../i18n/useFormatters';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/list/ListRow';
import { useSpreadsheetsMessages } from '../../spreadsheets/messages';
import { RowListSection } from '../../spreadsheets/RowListSection';
import { useImportsMessages } from '../messages';
import { useProblemSectionMessages, useProblemText } from './messages';

const LIMIT_VALUES = { ...LIMITS, noteLength: MAX_SAFETY_NOTE_LENGTH, childCount: MAX_CHILDREN_PER_GUARDIAN };

function ProblemRow({ problem }: { problem: ImportProblem }): ReactElement {
  const t = useSpreadsheetsMessages();
  const getProblemText = useProblemText();
  const language = useLanguage();
  const { rowNumber, childName, code, field, value, isRowSkipped } = problem;
  const text = getProblemText(code, { ...LIMIT_VALUES, value });
  return (
    <ListRow
      leading={
        <Icon
          source={isRowSkipped ? CircleAlert : TriangleAlert}
          color={isRowSkipped ? 'negative' : 'warning'}
        />
      }
      title={joinDetails(t('row', { rowNumber }), childName)}
      subtitle={field ? `${FAMILY_HEADINGS[field][language]}: ${text}` : text}
    />
  );
}

export function ProblemSections({ preview }: { preview: FamilyImportPreview }): ReactElement {
  const t = useImportsMessages();
  const getTitle = useProblemSectionMessages();
  return (
    <>
      <RowListSection
        title={getTitle('errors')}
        description={t('skippedRowsHint')}
        items={preview.errors}
        totalCount={preview.errorCount}
        renderRow={(problem) => <ProblemRow problem={problem} />}
      />
      <RowListSection
        title={getTitle('warnings')}
        items={preview.warnings}
        totalCount={preview.warningCount}
        renderRow={(problem) => <ProblemRow problem={problem} />}
      />
    </>
  );
}
