import { surveyAnswersInput, type NonRespondent, type Post } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { FormDialog } from '../../../ui/form/FormDialog';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { AnswerFields } from './AnswerFields';

interface RecordAnswersDialogProps {
  post: Post;
  guardian: NonRespondent;
  onClose: () => void;
}

export function RecordAnswersDialog({ post, guardian, onClose }: RecordAnswersDialogProps): ReactElement {
  const write = useApiWrite();
  const form = useSchemaForm({
    schema: surveyAnswersInput,
    defaultValues: { answers: post.questions.map(({ id }) => ({ questionId: id })) },
    onSubmit: async (values) => {
      await write('answerSurveyForGuardian', { postId: post.id, guardianId: guardian.id, ...values });
      onClose();
    },
  });
  return (
    <FormDialog title={guardian.name} form={form} onClose={onClose}>
      <AnswerFields form={form} questions={post.questions} />
    </FormDialog>
  );
}
