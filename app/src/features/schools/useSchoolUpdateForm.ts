import { schoolInput, type SchoolDetails, type SchoolInput } from '@attendance/contract';
import { useApiWrite } from '../../api/useApiWrite';
import { useSchemaForm, type SchemaForm } from '../../ui/form/useSchemaForm';

export function useSchoolUpdateForm(school: SchoolDetails, onSaved: () => unknown): SchemaForm<SchoolInput> {
  const write = useApiWrite();
  const form: SchemaForm<SchoolInput> = useSchemaForm({
    schema: schoolInput,
    defaultValues: school,
    onSubmit: async (values) => {
      await write('updateSchool', values);
      await onSaved();
      form.reset(values);
    },
  });
  return form;
}
