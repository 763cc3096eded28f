import {
  POST_TYPES,
  postEditInput,
  type Post,
  type PostEditInput,
  type PostType,
} from '@attendance/contract';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useWatch, type DefaultValues } from 'react-hook-form';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { UserFacingError } from '../../../i18n/useErrorText';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { ChipsField, SwitchField } from '../../../ui/form/ChoiceFields';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TimeField } from '../../../ui/form/ParsedField';
import { TextField } from '../../../ui/form/TextField';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Columns } from '../../../ui/layout/Columns';
import { Notice } from '../../../ui/Notice';
import { requestConfirmation, showToast } from '../../../ui/overlay/overlayStore';
import { usePostsMessages } from '../messages';
import { AttachmentField } from './AttachmentField';
import { AudienceFields } from './AudienceFields';
import { usePostFormMessages } from './messages';
import { EMPTY_QUESTION, QuestionFields } from './QuestionFields';
import { useAudienceSummary } from './useAudienceSummary';

interface PostFormProps {
  /** Omitted for a new post. */
  post?: Post;
  initialType?: PostType;
}

function buildDefaultValues({ post, initialType = 'news' }: PostFormProps): DefaultValues<PostEditInput> {
  if (!post) {
    return { type: initialType, audience: 'all', groupIds: [], questions: [EMPTY_QUESTION] };
  }
  return {
    ...post,
    groupIds: post.groups.map(({ id }) => id),
    fileId: post.file?.id ?? null,
    questions: post.questions.map(({ text, options }) => ({ text, options })),
  };
}

export function PostForm(props: PostFormProps): ReactElement {
  const { post } = props;
  const t = usePostFormMessages();
  const common = useCommonMessages();
  const postsText = usePostsMessages();
  const write = useApiWrite();
  const { goBack } = useScreenNavigation();
  const [isUploading, setIsUploading] = useState(false);
  const form = useSchemaForm({
    schema: postEditInput,
    defaultValues: buildDefaultValues(props),
    onSubmit: async (values) => {
      if (isUploading) {
        throw new UserFacingError(t('uploadInProgress'));
      }
      if (post) {
        await write('updatePost', { postId: post.id, ...values });
        goBack();
      } else if (await confirmPublishing()) {
        await write('publishPost', values);
        showToast(t('published'));
        goBack();
      }
    },
  });
  const type = useWatch({ control: form.control, name: 'type' });
  const audienceSummary = useAudienceSummary(form);

  function confirmPublishing(): Promise<boolean> {
    return requestConfirmation({
      title: t('confirmTitle'),
      message: audienceSummary && t('confirmMessage', { recipients: audienceSummary.recipients }),
      confirmLabel: t('publish'),
    });
  }

  const typeOptions = POST_TYPES.map((value) => ({ value, label: postsText(value) }));
  return (
    <FormScreen
      title={post ? t('editPost') : postsText('newPost')}
      form={form}
      submitLabel={post ? undefined : t('publish')}
    >
      {!post && <ChipsField form={form} name="type" label={postsText('type')} options={typeOptions} />}
      <AudienceFields form={form} summary={audienceSummary} />
      <TextField form={form} name="title" label={t('title')} />
      {type === 'event' && (
        <>
          <Columns minColumnWidth={180}>
            <DateField form={form} name="eventDate" label={common('date')} />
            <TimeField form={form} name="eventTime" label={t('eventTime')} isOptional />
          </Columns>
          <TextField form={form} name="eventPlace" label={t('eventPlace')} isOptional />
        </>
      )}
      <TextField form={form} name="body" kind="multiline" label={t('body')} isOptional={type !== 'news'} />
      {type === 'survey' && (
        <>
          {post?.areQuestionsFrozen ? (
            <Notice tone="neutral" icon={Lock} title={t('frozenTitle')} message={t('frozenMessage')} />
          ) : (
            <QuestionFields form={form} />
          )}
          <DateField form={form} name="surveyLastDate" label={t('surveyLastDate')} isOptional />
        </>
      )}
      <AttachmentField
        form={form}
        initialFile={post?.file ?? null}
        isOptional={type !== 'document'}
        onUploadingChange={setIsUploading}
      />
      {post && (
        <SwitchField
          form={form}
          name="isNotificationRepeated"
          label={t('repeatNotification')}
          hint={t('repeatNotificationHint')}
        />
      )}
    </FormScreen>
  );
}
