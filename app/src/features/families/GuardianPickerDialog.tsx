import type { GuardianSummary } from '@attendance/contract';
import type { ReactElement } from 'react';
import { GuardianSearchList } from './GuardianSearchList';
import { PersonPickerDialog, type PickerDialogProps } from './PersonPickerDialog';

export function GuardianPickerDialog(props: PickerDialogProps<GuardianSummary>): ReactElement {
  return <PersonPickerDialog {...props} SearchList={GuardianSearchList} />;
}
