import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { hasErrorCode } from '../../api/apiError';
import { useApiQuery } from '../../api/useApiQuery';
import { useApiWrite } from '../../api/useApiWrite';
import { defineMessages } from '../../i18n/defineMessages';
import { useErrorText } from '../../i18n/useErrorText';
import { useScreenNavigation, useScreenParams } from '../../navigation/useScreenNavigation';
import { EmptyState } from '../../ui/state/EmptyState';
import { QueryView } from '../../ui/state/QueryView';
import { AuthScreen } from '../auth/AuthScreen';
import { MembershipOffer } from '../auth/MembershipOffer';
import { useMembershipEntry } from '../auth/useMembershipEntry';

const useMessages = defineMessages('invitation', {
  title: { en: 'Invitation', pl: 'Zaproszenie' },
  accept: { en: 'Accept invitation', pl: 'Przyjmij zaproszenie' },
  invalidHint: {
    en: 'It has been used, replaced by a newer one, or has expired. If you do not have access yet, ask the school to send it again.',
    pl: 'Zostało użyte, zastąpione nowszym albo wygasło. Jeśli nie masz jeszcze dostępu, poproś szkołę o nowe.',
  },
  openApp: { en: 'Go to the app', pl: 'Przejdź do aplikacji' },
});

export function InvitationScreen(): ReactElement {
  const t = useMessages();
  const getErrorText = useErrorText();
  const write = useApiWrite();
  const enterMembership = useMembershipEntry();
  const { goBack } = useScreenNavigation();
  const { token } = useScreenParams<'Invitation'>();
  const query = useApiQuery('previewInvitation', { token });
  // Accepting spends the token, so the refetch that follows it fails too.
  const isRejected = !query.data && hasErrorCode(query.error, 'invitation_invalid');
  return (
    <AuthScreen title={t('title')}>
      {isRejected ? (
        <EmptyState
          icon={MailX}
          title={getErrorText(query.error)}
          message={t('invalidHint')}
          action={{ label: t('openApp'), onPress: goBack }}
        />
      ) : (
        <QueryView query={query}>
          {(offer) => (
            <MembershipOffer
              offer={offer}
              path={`/invitation/${token}`}
              acceptLabel={t('accept')}
              onAccept={async () => enterMembership(await write('acceptInvitation', { token }))}
            />
          )}
        </QueryView>
      )}
    </AuthScreen>
  );
}
