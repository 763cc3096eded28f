import type { Family } from '@attendance/contract';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import type { ReactElement } from 'react';
import { Avatar } from '../../../ui/Avatar';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/layout/Card';
import { Row, Stack } from '../../../ui/layout/Stack';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';
import { FamilyMenu } from './FamilyMenu';
import { GuardianContacts } from './GuardianContacts';
import { LoginStatusBadge } from './LoginStatusBadge';
import { useGuardiansMessages } from './messages';
import { useInviteGuardians } from './useInviteGuardians';

export function GuardianCard({ family }: { family: Family }): ReactElement {
  const t = useGuardiansMessages();
  const inviteGuardians = useInviteGuardians();
  const { isWide } = useLayout();
  const { guardian, isArchived } = family;
  const isInvitable = !isArchived && guardian.loginStatus !== 'active' && guardian.email !== null;
  return (
    <Card>
      <Row gap="md" style={{ marginRight: -spacing.md }}>
        {isWide && <Avatar name={guardian.name} />}
        <Stack fills>
          <Text variant="heading" headingLevel={2}>
            {guardian.name}
          </Text>
        </Stack>
        {!isArchived && <FamilyMenu guardian={guardian} />}
      </Row>
      <GuardianContacts guardian={guardian}>
        <Row style={{ marginBottom: spacing.sm }}>
          <LoginStatusBadge status={guardian.loginStatus} />
        </Row>
      </GuardianContacts>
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
