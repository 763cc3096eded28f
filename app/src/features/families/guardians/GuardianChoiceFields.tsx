import type { GuardianChoice } from '@attendance/contract';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useWatch, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { Avatar } from '../../../ui/Avatar';
import { Button } from '../../../ui/Button';
import { TextField } from '../../../ui/form/TextField';
import type { SchemaForm } from '../../../ui/form/useSchemaForm';
import { Row, Stack } from '../../../ui/layout/Stack';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { GuardianPickerDialog } from '../GuardianPickerDialog';
import { NEW_GUARDIAN, toGuardianChoice } from './guardianChoice';
import { useGuardiansMessages } from './messages';
import { useDuplicateGuardian } from './useDuplicateGuardian';

interface GuardianChoiceFieldsProps<Values extends FieldValues> {
  form: SchemaForm<Values>;
  /** The path of a GuardianChoice value. */
  name: Path<Values>;
}

export function GuardianChoiceFields<Values extends FieldValues>({
  form,
  name,
}: GuardianChoiceFieldsProps<Values>): ReactElement {
  const t = useGuardiansMessages();
  const common = useCommonMessages();
  const choice: GuardianChoice = useWatch({ control: form.control, name }) ?? NEW_GUARDIAN;
  const duplicate = useDuplicateGuardian(choice);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const getPath = (key: keyof GuardianChoice): Path<Values> => `${name}.${key}` as Path<Values>;

  function setChoice(value: GuardianChoice): void {
    form.setValue(name, value as PathValue<Values, Path<Values>>, { shouldDirty: true });
    form.clearErrors(name);
  }

  if (choice.id) {
    return (
      <Row gap="md">
        <Avatar name={choice.name ?? ''} />
        <Stack fills>
          <Text isStrong>{choice.name}</Text>
        </Stack>
        <Button variant="plain" label={common('change')} onPress={() => setChoice(NEW_GUARDIAN)} />
      </Row>
    );
  }
  return (
    <>
      <Button icon={Search} label={t('chooseExisting')} onPress={() => setIsPickerOpen(true)} />
      <TextField form={form} name={getPath('name')} kind="name" label={t('guardianName')} />
      <TextField form={form} name={getPath('phone')} kind="phone" label={common('phone')} isOptional />
      <TextField form={form} name={getPath('email')} kind="email" label={common('email')} isOptional />
      {duplicate && (
        <Notice
          tone="warning"
          title={t('duplicateNotice', { name: duplicate.name })}
          message={duplicate.childNames.join(', ')}
          action={{ label: common('choose'), onPress: () => setChoice(toGuardianChoice(duplicate)) }}
        />
      )}
      {isPickerOpen && (
        <GuardianPickerDialog
          title={t('chooseExisting')}
          onSelect={(guardian) => setChoice(toGuardianChoice(guardian))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
