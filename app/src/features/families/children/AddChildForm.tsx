import { childWithGuardiansInput, MAX_GUARDIANS_PER_CHILD, type GuardianChoice } from '@attendance/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Button, IconButton } from '../../../ui/Button';
import { SwitchField } from '../../../ui/form/ChoiceFields';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Card } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { GroupSelectField } from '../../groups/GroupSelectField';
import { ChildFields } from '../ChildFields';
import { isInvitableChoice, NEW_GUARDIAN } from '../guardians/guardianChoice';
import { GuardianChoiceFields } from '../guardians/GuardianChoiceFields';
import { useGuardiansMessages } from '../guardians/messages';
import { useFamiliesMessages } from '../messages';

interface AddChildFormProps {
  primaryGuardian: GuardianChoice;
  groupId?: string;
}

export function AddChildForm({ primaryGuardian, groupId }: AddChildFormProps): ReactElement {
  const t = useFamiliesMessages();
  const common = useCommonMessages();
  const guardiansText = useGuardiansMessages();
  const write = useApiWrite();
  const { replaceScreen } = useScreenNavigation();
  const form = useSchemaForm({
    schema: childWithGuardiansInput,
    defaultValues: {
      guardians: [primaryGuardian],
      groupId: groupId ?? null,
      sendsInvitations: true,
      issuesFirstCharge: true,
    },
    onSubmit: async (values) => {
      const { id } = await write('addChildWithGuardians', values);
      replaceScreen('ChildProfile', { childId: id });
    },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'guardians' });
  const [guardians, selectedGroupId] = useWatch({ control: form.control, name: ['guardians', 'groupId'] });

  return (
    <FormScreen title={t('addChild')} form={form}>
      <ChildFields form={form}>
        <GroupSelectField form={form} name="groupId" label={common('group')} isOptional />
        {selectedGroupId ? (
          <SwitchField
            form={form}
            name="issuesFirstCharge"
            label={t('issueFirstCharge')}
            hint={t('issueFirstChargeHint')}
          />
        ) : null}
      </ChildFields>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <Section
            title={guardiansText(index === 0 ? 'primaryGuardian' : 'otherGuardian')}
            action={
              index > 0 && (
                <IconButton
                  icon={X}
                  color="muted"
                  label={guardiansText('removeGuardian')}
                  onPress={() => remove(index)}
                />
              )
            }
          />
          <GuardianChoiceFields form={form} name={`guardians.${index}`} />
        </Card>
      ))}
      {fields.length < MAX_GUARDIANS_PER_CHILD && (
        <Button
          variant="plain"
          icon={Plus}
          label={guardiansText('addOtherGuardian')}
          onPress={() => append(NEW_GUARDIAN)}
        />
      )}
      {guardians.some(isInvitableChoice) && (
        <SwitchField
          form={form}
          name="sendsInvitations"
          label={guardiansText('invite')}
          hint={guardiansText('inviteHint')}
        />
      )}
    </FormScreen>
  );
}
