import { buildConsentText, publicRequestInput } from '@attendance/contract';
import type { ApiResult, PublicRequestInput, RequestState } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useLanguage } from '../../../i18n/defineMessages';
import { CheckboxField } from '../../../ui/form/ChoiceFields';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { HeroCard } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { Text } from '../../../ui/Text';
import { useOpenGroupsMessages } from '../openGroups/messages';
import { GroupSection } from './GroupSection';
import { usePublicFormMessages } from './messages';

export interface SentRequest extends RequestState {
  input: PublicRequestInput;
  groupName: string | undefined;
}

interface RequestFormScreenProps {
  code: string;
  school: ApiResult<'getPublicEnrolmentForm'>;
  /** The request for a sibling, whose contact details are reused. */
  previousInput: PublicRequestInput | undefined;
  onSent: (request: SentRequest) => void;
}

export function RequestFormScreen({
  code,
  school,
  previousInput,
  onSent,
}: RequestFormScreenProps): ReactElement {
  const t = usePublicFormMessages();
  const common = useCommonMessages();
  const groupsText = useOpenGroupsMessages();
  const language = useLanguage();
  const write = useApiWrite();
  const { schoolName, groups } = school;
  const groupById = new Map(groups.map((group) => [group.id, group]));
  const initialGroup = groups.find(({ id }) => id === school.suggestedGroupId || groups.length === 1);
  const { guardianName, email, phone } = previousInput ?? {};
  const form = useSchemaForm({
    schema: publicRequestInput,
    defaultValues: {
      code,
      language,
      groupId: initialGroup?.id,
      guardianName,
      email,
      phone,
      hasConsented: false,
    },
    onSubmit: async (input) => {
      const state = await write('sendPublicRequest', input);
      onSent({ ...state, input, groupName: groupById.get(input.groupId)?.name });
    },
  });
  const selectedGroup = groupById.get(useWatch({ control: form.control, name: 'groupId' }));

  return (
    <FormScreen
      title={t('title')}
      form={form}
      submitLabel={selectedGroup?.availableCount === 0 ? groupsText('joinWaitingList') : t('sendRequest')}
    >
      <HeroCard>
        <Text variant="title" color="onHero" headingLevel={2}>
          {schoolName}
        </Text>
        <Text color="onHeroMuted">{t('formIntro')}</Text>
      </HeroCard>
      <GroupSection form={form} groups={groups} selectedGroup={selectedGroup} />
      <Section title={common('child')}>
        <TextField form={form} name="childName" kind="name" label={t('childName')} />
        <DateField form={form} name="birthDate" label={common('birthDate')} />
      </Section>
      <Section title={t('guardian')}>
        <TextField form={form} name="guardianName" kind="name" label={t('guardianName')} />
        <TextField form={form} name="email" kind="email" label={common('email')} hint={t('emailHint')} />
        <TextField form={form} name="phone" kind="phone" label={common('phone')} />
      </Section>
      <CheckboxField
        form={form}
        name="hasConsented"
        label={t('consent')}
        hint={buildConsentText(schoolName, language)}
      />
    </FormScreen>
  );
}
