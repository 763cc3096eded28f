import Hourglass from 'lucide-react-native/icons/hourglass';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { joinDetails } from '../../../i18n/useFormatters';
import { Button } from '../../../ui/Button';
import { HeroCard } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { Text } from '../../../ui/Text';
import { usePublicFormMessages } from './messages';
import type { SentRequest } from './RequestFormScreen';

interface RequestConfirmationProps {
  request: SentRequest;
  onSendAnother: () => void;
}

export function RequestConfirmation({ request, onSendAnother }: RequestConfirmationProps): ReactElement {
  const t = usePublicFormMessages();
  const { status, position, input, groupName } = request;
  return (
    <>
      <HeroCard role="status">
        <Text color="onHeroMuted">{joinDetails(input.childName, groupName)}</Text>
        <Text variant="title" color="onHero" headingLevel={2}>
          {position === null ? t('pendingStatus') : t('waitlistStatus', { position })}
        </Text>
      </HeroCard>
      <Section title={t('nextSteps')}>
        <List>
          <ListRow icon={Mail} title={t('mailStep')} subtitle={input.email} />
          <ListRow icon={Hourglass} title={t(`${status}Step`)} subtitle={t(`${status}StepDetail`)} />
          <ListRow icon={Smartphone} title={t('invitationStep')} subtitle={t('invitationStepDetail')} />
        </List>
      </Section>
      <Button icon={UserPlus} label={t('sendAnother')} onPress={onSendAnother} />
    </>
  );
}
