import { surveyAnswersInput, type Post } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { useRemovalConfirmation } from '../../../ui/form/useDiscardConfirmation';
import { useHasUnsavedChanges } from '../../../ui/form/useHasUnsavedChanges';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Stack } from '../../../ui/layout/Stack';
import { Notice } from '../../../ui/Notice';
import { showToast } from '../../../ui/overlay/overlayStore';
import { AnswerFields, toAnswerValues } from './AnswerFields';
import { useSurveyMessages } from './messages';

export function SurveyForm({ post }: { post: Post }): ReactElement {
  const { questions, isAnswered, isSurveyClosed } = post;
  const t = useSurveyMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const form = useSchemaForm({
    schema: surveyAnswersInput,
    defaultValues: toAnswerValues(questions),
    onSubmit: async (values) => {
      await write('answerSurvey', { postId: post.id, ...values });
      form.reset(values);
      showToast(common('saved'));
    },
  });
  useRemovalConfirmation(useHasUnsavedChanges(form));
  return (
    <Stack gap="xl">
      {isSurveyClosed && <Notice tone="neutral" title={t('closed')} />}
      <AnswerFields form={form} questions={questions} isDisabled={isSurveyClosed} />
      {!isSurveyClosed && (
        <Stack>
          {isAnswered && <Notice tone="positive" title={t('answeredTitle')} message={t('answeredMessage')} />}
          <SubmitButton form={form} submitLabel={t(isAnswered ? 'changeAnswers' : 'sendAnswers')} />
        </Stack>
      )}
    </Stack>
  );
}
