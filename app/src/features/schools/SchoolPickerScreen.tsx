import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen/Screen';
import { MembershipList } from './MembershipList';
import { useSchoolsMessages } from './messages';

export function SchoolPickerScreen(): ReactElement {
  const t = useSchoolsMessages();
  return (
    <Screen title={t('pickerTitle')}>
      <MembershipList />
    </Screen>
  );
}
