import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { hasErrorCode } from '../../api/apiError';
import { useApiQuery } from '../../api/useApiQuery';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useErrorText } from '../../i18n/useErrorText';
import { useScreenNavigation, useScreenParams } from '../../navigation/useScreenNavigation';
import { useAudience } from '../../session/useSession';
import { EmptyState } from '../../ui/state/EmptyState';
import { QueryView } from '../../ui/state/QueryView';
import { AuthScreen } from '../auth/AuthScreen';
import { MembershipOffer } from '../auth/MembershipOffer';
import { JoinForm } from './JoinForm';
import { buildJoinPath } from './joinLinks';
import { useJoinMessages } from './joinMessages';
import { useJoinSchool } from './useJoinSchool';

/** A link never joins by itself, because joining shows the person's name and address to the school. */
function JoinCodeOffer({ code }: { code: string }): ReactElement {
  const t = useJoinMessages();
  const getErrorText = useErrorText();
  const joinSchool = useJoinSchool();
  const { replaceScreen } = useScreenNavigation();
  const query = useApiQuery('previewJoinCode', { code });
  if (!query.data && hasErrorCode(query.error, 'code_not_recognised')) {
    return (
      <EmptyState
        icon={KeyRound}
        title={getErrorText(query.error)}
        message={t('rejectedHint')}
        action={{ label: t('typeCode'), onPress: () => replaceScreen('Join') }}
      />
    );
  }
  return (
    <QueryView query={query}>
      {(offer) => (
        <MembershipOffer
          offer={offer}
          path={buildJoinPath(code)}
          acceptLabel={t('join')}
          onAccept={() => joinSchool(code)}
        />
      )}
    </QueryView>
  );
}

export function JoinScreen(): ReactElement {
  const common = useCommonMessages();
  const audience = useAudience();
  const write = useApiWrite();
  const joinSchool = useJoinSchool();
  const { replaceScreen } = useScreenNavigation();
  const params = useScreenParams<'Join'>();

  async function openOffer(code: string): Promise<void> {
    await write('previewJoinCode', { code });
    replaceScreen('Join', { code });
  }

  return (
    <AuthScreen title={common('joinWithCode')}>
      {params.code ? (
        <JoinCodeOffer code={params.code} />
      ) : (
        <JoinForm onSubmit={audience === 'visitor' ? openOffer : joinSchool} />
      )}
    </AuthScreen>
  );
}
