import type { StaffInvitation } from '@attendance/contract';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/list/ListRow';
import { ActionMenu } from '../../ui/overlay/ActionMenu';
import { showToast } from '../../ui/overlay/overlayStore';
import { useInvitationsMessages } from './messages';

export function StaffInvitationRow({ invitation }: { invitation: StaffInvitation }): ReactElement {
  const t = useInvitationsMessages();
  const common = useCommonMessages();
  const { formatDate } = useFormatters();
  const write = useApiWrite();
  const { id: invitationId, email, role, expiresAt, isExpired } = invitation;

  async function resendInvitation(): Promise<void> {
    await write('resendInvitation', { invitationId });
    showToast(t('sent', { email }));
  }

  return (
    <ListRow
      title={email}
      subtitle={common(role)}
      actions={
        <ActionMenu
          title={email}
          actions={[
            { label: common('resend'), icon: Send, onPress: resendInvitation },
            {
              label: t('revoke'),
              icon: MailX,
              isDestructive: true,
              onPress: () => write('revokeInvitation', { invitationId }),
            },
          ]}
        />
      }
    >
      {isExpired ? (
        <Badge tone="warning" icon={Clock} label={t('expired')} />
      ) : (
        <Badge icon={Mail} label={t('validUntil', { date: formatDate(expiresAt.date, 'short') })} />
      )}
    </ListRow>
  );
}
