import type { Family } from '@attendance/contract';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import type { ReactElement } from 'react';
import { Avatar } from '../../../ui/Avatar';
import { Button } from '../../../ui/Button';
import { ContactButtons } from '../../../ui/ContactButtons';
import { Card } from '../../../ui/layout/Card';
import { Row, Stack } from '../../../ui/layout/Stack';
import { Text } from '../../../ui/Text';
import { FamilyMenu } from './FamilyMenu';
import { LoginStatusBadge } from './LoginStatusBadge';
import { useGuardiansMessages } from './messages';
import { useContactText } from './useContactText';
import { useInviteGuardians } from './useInviteGuardians';

export function GuardianCard({ family }: { family: Family }): ReactElement {
  const t = useGuardiansMessages();
  const getContactText = useContactText();
  const inviteGuardians = useInviteGuardians();
  const { guardian, isArchived } = family;
  const isInvitable = !isArchived && guardian.loginStatus !== 'active' && guardian.email !== null;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={guardian.name} size={56} />
        <Stack gap="xs" align="flex-start" fills>
          <Text variant="heading" headingLevel={2}>
            {guardian.name}
          </Text>
          <LoginStatusBadge status={guardian.loginStatus} />
        </Stack>
        {!isArchived && <FamilyMenu guardian={guardian} />}
      </Row>
      <Row>
        <Stack fills>
          <Text variant="secondary" color="muted" selectable>
            {getContactText(guardian)}
          </Text>
        </Stack>
        <ContactButtons {...guardian} />
      </Row>
      {isInvitable && (
        <Button
          icon={MailPlus}
          label={t(guardian.loginStatus === 'invited' ? 'inviteAgain' : 'invite')}
          onPress={() => inviteGuardians([guardian.id])}
        />
      )}
    </Card>
  );
}
