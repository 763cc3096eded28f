import KeyRound from 'lucide-react-native/icons/key-round';
import School from 'lucide-react-native/icons/school';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/layout/Card';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { APP_NAME, Logo } from '../../ui/Logo';
import { Screen } from '../../ui/screen/Screen';
import { Text } from '../../ui/Text';
import { useAuthMessages } from './messages';

export function WelcomeScreen(): ReactElement {
  const t = useAuthMessages();
  const { openScreen } = useScreenNavigation();
  return (
    <Screen title={APP_NAME} isHeaderHidden>
      <Logo />
      <HeroCard>
        <Text variant="figure" color="onHero" headingLevel={1}>
          {t('headline')}
        </Text>
        <Text color="onHeroMuted">{t('tagline')}</Text>
        <Button variant="highlight" label={t('signIn')} onPress={() => openScreen('SignIn')} />
      </HeroCard>
      <List>
        <ListRow icon={KeyRound} title={t('joinWithCode')} onPress={() => openScreen('Join')} />
        <ListRow
          icon={UserPlus}
          title={t('enrolWithoutAccount')}
          onPress={() => openScreen('PublicEnrolment')}
        />
        <ListRow
          icon={School}
          title={t('createSchool')}
          onPress={() => openScreen('Register', { next: '/create-school' })}
        />
      </List>
    </Screen>
  );
}
