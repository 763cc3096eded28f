import { DEFAULT_TIME_ZONE, schoolInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { useLanguage } from '../../../i18n/defineMessages';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { useHasUnsavedChanges } from '../../../ui/form/useHasUnsavedChanges';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { useMembershipEntry } from '../../auth/useMembershipEntry';
import { useSchoolsMessages } from '../messages';
import { SchoolFields } from '../SchoolFields';
import { StepScreen } from './StepScreen';

export function CreateSchoolScreen(): ReactElement {
  const t = useSchoolsMessages();
  const language = useLanguage();
  const write = useApiWrite();
  const enterMembership = useMembershipEntry();
  const form = useSchemaForm({
    schema: schoolInput,
    defaultValues: { language, timeZone: DEFAULT_TIME_ZONE },
    onSubmit: async (values) => enterMembership(await write('createSchool', values)),
  });
  const hasUnsavedChanges = useHasUnsavedChanges(form);
  return (
    <StepScreen
      step="school"
      hasUnsavedChanges={hasUnsavedChanges}
      nextButton={<SubmitButton form={form} submitLabel={t('createSchool')} />}
    >
      <SchoolFields form={form} />
    </StepScreen>
  );
}
