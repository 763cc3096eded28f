import type { PostEditInput } from '@attendance/contract';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { ChipsField } from '../../../ui/form/ChoiceFields';
import type { SchemaForm } from '../../../ui/form/useSchemaForm';
import { Stack } from '../../../ui/layout/Stack';
import { Notice } from '../../../ui/Notice';
import { GroupSelectField } from '../../groups/GroupSelectField';
import { usePostsMessages } from '../messages';
import { usePostFormMessages } from './messages';
import type { AudienceSummary } from './useAudienceSummary';

interface AudienceFieldsProps {
  form: SchemaForm<PostEditInput>;
  summary: AudienceSummary | undefined;
}

export function AudienceFields({ form, summary }: AudienceFieldsProps): ReactElement {
  const t = usePostFormMessages();
  const common = useCommonMessages();
  const postsText = usePostsMessages();
  const audience = useWatch({ control: form.control, name: 'audience' });
  const options = [
    { value: 'all', label: postsText('everyone') },
    { value: 'groups', label: t('chosenGroups') },
  ];
  return (
    <Stack gap="sm">
      <ChipsField form={form} name="audience" label={t('audience')} options={options} />
      {audience === 'groups' && (
        <GroupSelectField form={form} name="groupIds" label={common('groups')} isMultiple />
      )}
      {summary && (
        <Notice
          icon={Users}
          title={t('reach', { recipients: summary.recipients })}
          message={summary.caveats}
        />
      )}
    </Stack>
  );
}
