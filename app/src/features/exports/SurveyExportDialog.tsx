import { surveyExportInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { Text } from '../../ui/Text';
import { ExportFormDialog, type ExportDialogProps } from './ExportFormDialog';
import { useExportForm } from './useExportForm';

export interface ExportedSurvey {
  id: string;
  title: string;
}

export function SurveyExportDialog({
  survey,
  onClose,
}: {
  survey: ExportedSurvey;
  onClose: () => void;
}): ReactElement {
  const props: ExportDialogProps = { name: 'exportSurveyAnswers', onClose };
  const form = useExportForm({ ...props, schema: surveyExportInput, defaultValues: { postId: survey.id } });
  return (
    <ExportFormDialog {...props} form={form}>
      <Text isStrong>{survey.title}</Text>
    </ExportFormDialog>
  );
}
