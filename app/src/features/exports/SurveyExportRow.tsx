import FileDown from 'lucide-react-native/icons/file-down';
import { useState, type ReactElement } from 'react';
import { ListRow } from '../../ui/list/ListRow';
import { useExportsMessages } from './messages';
import { SurveyExportDialog, type ExportedSurvey } from './SurveyExportDialog';

export function SurveyExportRow({ survey }: { survey: ExportedSurvey }): ReactElement {
  const t = useExportsMessages();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon={FileDown} title={t('exportAnswers')} onPress={() => setIsOpen(true)} />
      {isOpen && <SurveyExportDialog survey={survey} onClose={() => setIsOpen(false)} />}
    </>
  );
}
