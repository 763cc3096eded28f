import { hasImportChanges, type FamilyImportOptions, type FamilyImportPreview } from '@attendance/contract';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { usePreviewMessages } from './messages';

interface PreviewFooterProps {
  preview: FamilyImportPreview;
  options: Partial<FamilyImportOptions>;
  isUpdating: boolean;
  onImport: () => Promise<void>;
}

export function PreviewFooter({ preview, options, isUpdating, onImport }: PreviewFooterProps): ReactElement {
  const t = usePreviewMessages();
  const { columnProblem, questions, totals } = preview;

  function getDisabledReason(): string | null {
    const unansweredCount = questions.filter(({ name }) => !options[name]).length;
    if (isUpdating) {
      return t('updating');
    }
    if (columnProblem) {
      return t('assignColumns');
    }
    if (unansweredCount > 0) {
      return t('unansweredQuestions', { count: unansweredCount });
    }
    return hasImportChanges(totals) ? null : t('nothingNew');
  }

  const disabledReason = getDisabledReason();
  return (
    <>
      {(disabledReason !== null || totals.skippedRowCount > 0) && (
        <Text variant="secondary" color="muted" align="center" aria-live="polite">
          {disabledReason ?? t('skippedRows', { count: totals.skippedRowCount })}
        </Text>
      )}
      <Button variant="filled" label={t('import')} isDisabled={disabledReason !== null} onPress={onImport} />
    </>
  );
}
