import type { FamilyImportOptions, FamilyImportTotals } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { hasErrorCode } from '../../../api/apiError';
import { useApiWrite } from '../../../api/useApiWrite';
import { useLanguage } from '../../../i18n/defineMessages';
import { Screen } from '../../../ui/screen/Screen';
import { ImportProgress } from '../../spreadsheets/ImportProgress';
import { TablePreviewView } from '../../spreadsheets/TablePreviewView';
import type { TableFile } from '../../spreadsheets/useTableFile';
import { useTablePreview } from '../../spreadsheets/useTablePreview';
import { useImportsMessages } from '../messages';
import { ResultStep } from '../ResultStep';
import { PreviewContent } from './PreviewContent';
import { PreviewFooter } from './PreviewFooter';

interface PreviewStepProps {
  file: TableFile;
  initialGroupChoices: string | null;
  onGroupChoicesChange: (groupChoices: string) => void;
  onChooseFile: () => Promise<void>;
}

export function PreviewStep({
  file,
  initialGroupChoices,
  onGroupChoicesChange,
  onChooseFile,
}: PreviewStepProps): ReactElement {
  const t = useImportsMessages();
  const language = useLanguage();
  const write = useApiWrite();
  const [options, setOptions] = useState<Partial<FamilyImportOptions>>({
    language,
    groupChoices: initialGroupChoices,
  });
  const [isImporting, setIsImporting] = useState(false);
  const [importedTotals, setImportedTotals] = useState<FamilyImportTotals | null>(null);
  const query = useTablePreview('previewFamilyImport', options, file);
  const preview = query.isError ? undefined : query.data;

  function changeOptions(changedOptions: Partial<FamilyImportOptions>): void {
    setOptions({ ...options, ...changedOptions });
    if (changedOptions.groupChoices) {
      onGroupChoicesChange(changedOptions.groupChoices);
    }
  }

  async function importFile(): Promise<void> {
    setIsImporting(true);
    try {
      setImportedTotals(await write('importFamilies', options, file.bytes));
    } catch (error) {
      if (hasErrorCode(error, 'import_question_unanswered')) {
        await query.refetch();
      }
      throw error;
    } finally {
      setIsImporting(false);
    }
  }

  if (importedTotals && preview) {
    return <ResultStep totals={importedTotals} preview={preview} onChooseFile={onChooseFile} />;
  }
  if (isImporting) {
    return (
      <Screen title={t('title')}>
        <ImportProgress title={t('importing')} message={t('importingHint')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      footer={
        preview && (
          <PreviewFooter
            preview={preview}
            options={options}
            isUpdating={query.isFetching}
            onImport={importFile}
          />
        )
      }
    >
      <TablePreviewView query={query} file={file} onChooseFile={onChooseFile}>
        {(loadedPreview) => (
          <PreviewContent
            file={file}
            preview={loadedPreview}
            options={options}
            onChange={changeOptions}
            onChooseFile={onChooseFile}
          />
        )}
      </TablePreviewView>
    </Screen>
  );
}
