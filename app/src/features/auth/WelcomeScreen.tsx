import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import School from 'lucide-react-native/icons/school';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useLanguage } from '../../i18n/defineMessages';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { usePreferences } from '../../preferences';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout/Stack';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { APP_NAME, Logo } from '../../ui/Logo';
import { Screen } from '../../ui/screen/Screen';
import { useLayout } from '../../ui/theme/useLayout';
import { LANGUAGE_NAMES } from './languageOptions';
import { useAuthMessages } from './messages';
import { CREATE_SCHOOL_PATH } from './RegisterScreen';
import { WelcomePanel } from './WelcomePanel';
import { WideAuthLayout } from './WideAuthLayout';

function WelcomeHeader(): ReactElement {
  const otherLanguage = useLanguage() === 'pl' ? 'en' : 'pl';
  return (
    <Row wraps justify="space-between">
      <Logo />
      <Button
        variant="plain"
        icon={Globe}
        label={LANGUAGE_NAMES[otherLanguage]}
        onPress={() => usePreferences.setState({ language: otherLanguage })}
      />
    </Row>
  );
}

function WelcomeActions(): ReactElement {
  const t = useAuthMessages();
  const common = useCommonMessages();
  const { openScreen } = useScreenNavigation();
  return (
    <>
      <Button variant="filled" label={t('signIn')} onPress={() => openScreen('SignIn')} />
      <List>
        <ListRow
          icon={KeyRound}
          title={common('joinWithCode')}
          subtitle={t('joinWithCodeHint')}
          onPress={() => openScreen('Join')}
        />
        <ListRow
          icon={UserPlus}
          title={t('enrolWithoutAccount')}
          subtitle={t('enrolWithoutAccountHint')}
          onPress={() => openScreen('PublicEnrolment')}
        />
        <ListRow
          icon={School}
          title={t('createSchool')}
          subtitle={t('createSchoolHint')}
          onPress={() => openScreen('Register', { next: CREATE_SCHOOL_PATH })}
        />
      </List>
    </>
  );
}

export function WelcomeScreen(): ReactElement {
  const { isWide } = useLayout();
  const panel = <WelcomePanel headingLevel={1} />;
  return (
    <Screen title={APP_NAME} width={isWide ? 'wide' : 'column'} isHeaderHidden>
      {isWide ? (
        <WideAuthLayout panel={panel}>
          <WelcomeHeader />
          <WelcomeActions />
        </WideAuthLayout>
      ) : (
        <Stack>
          <WelcomeHeader />
          {panel}
          <WelcomeActions />
        </Stack>
      )}
    </Screen>
  );
}
