import { useState, type ReactElement } from 'react';
import { hasErrorCode } from '../../../api/apiError';
import { useApiQuery } from '../../../api/useApiQuery';
import { useErrorText } from '../../../i18n/useErrorText';
import { useScreenParams } from '../../../navigation/useScreenNavigation';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/screen/Screen';
import { QueryView } from '../../../ui/state/QueryView';
import { AuthScreen } from '../../auth/AuthScreen';
import { EnrolmentClosedState } from '../openGroups/EnrolmentClosedState';
import { CodeForm } from './CodeForm';
import { usePublicFormMessages } from './messages';
import { RequestConfirmation } from './RequestConfirmation';
import { RequestFormScreen, type SentRequest } from './RequestFormScreen';

export function PublicEnrolmentScreen(): ReactElement {
  const t = usePublicFormMessages();
  const getErrorText = useErrorText();
  const { code = '' } = useScreenParams<'PublicEnrolment'>();
  const query = useApiQuery('getPublicEnrolmentForm', { code }, { isEnabled: code !== '' });
  const [lastRequest, setLastRequest] = useState<SentRequest | null>(null);
  const [isConfirmationShown, setIsConfirmationShown] = useState(false);
  const school = query.data;

  function showConfirmation(request: SentRequest): void {
    setLastRequest(request);
    setIsConfirmationShown(true);
  }

  if (lastRequest && isConfirmationShown) {
    return (
      <Screen title={t('sentTitle')} subtitle={school?.schoolName}>
        <RequestConfirmation request={lastRequest} onSendAnother={() => setIsConfirmationShown(false)} />
      </Screen>
    );
  }
  if (school && school.groups.length > 0) {
    return (
      <RequestFormScreen
        code={code}
        school={school}
        previousInput={lastRequest?.input}
        onSent={showConfirmation}
      />
    );
  }
  const isCodeRefused = hasErrorCode(query.error, 'code_not_recognised', 'validation_failed');
  if (code === '' || isCodeRefused) {
    return (
      <AuthScreen title={t('title')}>
        {isCodeRefused && <Notice tone="negative" title={getErrorText(query.error)} />}
        <CodeForm />
      </AuthScreen>
    );
  }
  return (
    <Screen title={t('title')} subtitle={school?.schoolName}>
      <QueryView query={query}>{() => <EnrolmentClosedState />}</QueryView>
    </Screen>
  );
}
