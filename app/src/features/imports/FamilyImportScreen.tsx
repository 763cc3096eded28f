import { useState, type ReactElement } from 'react';
import { useTableFile } from '../spreadsheets/useTableFile';
import { FileStep } from './FileStep';
import { PreviewStep } from './preview/PreviewStep';

export function FamilyImportScreen(): ReactElement {
  const { file, chooseFile } = useTableFile();
  // Keyed by group name, so the typed prices survive choosing a corrected file.
  const [groupChoices, setGroupChoices] = useState<string | null>(null);
  return file ? (
    <PreviewStep
      key={file.id}
      file={file}
      initialGroupChoices={groupChoices}
      onGroupChoicesChange={setGroupChoices}
      onChooseFile={chooseFile}
    />
  ) : (
    <FileStep onChooseFile={chooseFile} />
  );
}
