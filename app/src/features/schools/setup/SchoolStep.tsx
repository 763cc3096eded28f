import type { SchoolDetails } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { useHasUnsavedChanges } from '../../../ui/form/useHasUnsavedChanges';
import { QueryStatus } from '../../../ui/state/QueryView';
import { SchoolFields } from '../SchoolFields';
import { useSchoolUpdateForm } from '../useSchoolUpdateForm';
import { StepScreen, type StepProps } from './StepScreen';

function SchoolForm({
  school,
  onNext,
}: {
  school: SchoolDetails;
  onNext: StepProps['onNext'];
}): ReactElement {
  const common = useCommonMessages();
  const form = useSchoolUpdateForm(school, onNext);
  const hasUnsavedChanges = useHasUnsavedChanges(form);
  return (
    <StepScreen
      step="school"
      hasUnsavedChanges={hasUnsavedChanges}
      nextButton={<SubmitButton form={form} submitLabel={common('next')} />}
    >
      <SchoolFields form={form} isTimeZoneLocked={school.hasClasses} />
    </StepScreen>
  );
}

export function SchoolStep({ onNext }: StepProps): ReactElement {
  const query = useApiQuery('getSchool', {});
  if (query.data) {
    return <SchoolForm school={query.data} onNext={onNext} />;
  }
  return (
    <StepScreen step="school" nextButton={null}>
      <QueryStatus query={query} />
    </StepScreen>
  );
}
