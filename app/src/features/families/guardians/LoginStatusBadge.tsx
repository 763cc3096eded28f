import type { Guardian } from '@attendance/contract';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '../../../ui/Badge';
import { useGuardiansMessages } from './messages';

const BADGE_STYLES: Record<Guardian['loginStatus'], Omit<BadgeProps, 'label'>> = {
  active: { tone: 'positive', icon: Smartphone },
  invited: { tone: 'accent', icon: MailCheck },
  ended: { tone: 'warning', icon: MailX },
  none: { tone: 'neutral', icon: UserX },
};

export function LoginStatusBadge({ status }: { status: Guardian['loginStatus'] }): ReactElement {
  const t = useGuardiansMessages();
  return <Badge {...BADGE_STYLES[status]} label={t(status)} />;
}
