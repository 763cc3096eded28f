import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useCommonMessages } from '../../i18n/commonMessages';
import { DateField } from '../../ui/form/DateField';
import { TextField } from '../../ui/form/TextField';
import type { SchemaForm } from '../../ui/form/useSchemaForm';
import { useFamiliesMessages } from './messages';

type ChildValues = FieldValues & Record<'name' | 'birthDate' | 'safetyNote', unknown>;

interface ChildFieldsProps<Values extends ChildValues> {
  form: SchemaForm<Values>;
  /** Extra fields, shown before the safety note. */
  children?: ReactNode;
}

export function ChildFields<Values extends ChildValues>({
  form,
  children,
}: ChildFieldsProps<Values>): ReactElement {
  const t = useFamiliesMessages();
  const common = useCommonMessages();
  return (
    <>
      <TextField form={form} name={'name' as Path<Values>} kind="name" label={t('childName')} />
      <DateField form={form} name={'birthDate' as Path<Values>} label={common('birthDate')} />
      {children}
      <TextField
        form={form}
        name={'safetyNote' as Path<Values>}
        kind="multiline"
        label={t('safetyNote')}
        hint={t('safetyNoteHint')}
        isOptional
      />
    </>
  );
}
