import type { Guardian } from '@attendance/contract';
import type { ReactElement, ReactNode } from 'react';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Avatar } from '../../../ui/Avatar';
import { ListRow } from '../../../ui/list/ListRow';
import { LoginStatusBadge } from './LoginStatusBadge';
import { useContactText } from './useContactText';

interface GuardianRowProps {
  guardian: Guardian;
  actions?: ReactNode;
  /** Badges, shown before that of the login status. */
  children?: ReactNode;
}

export function GuardianRow({ guardian, actions, children }: GuardianRowProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  const getContactText = useContactText();
  return (
    <ListRow
      leading={<Avatar name={guardian.name} />}
      title={guardian.name}
      subtitle={getContactText(guardian)}
      actions={actions}
      onPress={() => openScreen('FamilyDetail', { guardianId: guardian.id })}
    >
      {children}
      <LoginStatusBadge status={guardian.loginStatus} />
    </ListRow>
  );
}
