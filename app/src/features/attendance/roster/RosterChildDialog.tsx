import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { useAudience } from '../../../session/useSession';
import { ContactButtons } from '../../../ui/ContactButtons';
import { Card } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { Row, Stack } from '../../../ui/layout/Stack';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { Notice } from '../../../ui/Notice';
import { Dialog } from '../../../ui/overlay/Dialog';
import { Text } from '../../../ui/Text';
import { size, spacing } from '../../../ui/theme/tokens';
import { useContactText } from '../../families/guardians/useContactText';
import type { RosterRow } from '../rosterRows';
import { StatusBadge } from '../StatusBadge';
import { useRosterMessages } from './messages';
import { useMarkAuthorText } from './useMarkAuthorText';

interface RosterChildDialogProps {
  row: RosterRow;
  onClose: () => void;
}

function AdminLinks({ row, onClose }: RosterChildDialogProps): ReactElement {
  const t = useRosterMessages();
  const { openScreen } = useScreenNavigation();
  const childId = row.child.id;

  function openClassDetail(): void {
    onClose();
    openScreen('ClassDetail', { classId: row.classId, childId });
  }

  function openChildProfile(): void {
    onClose();
    openScreen('ChildProfile', { childId });
  }

  return (
    <List>
      <ListRow icon={Repeat} title={t('absenceAndMakeup')} onPress={openClassDetail} />
      <ListRow icon={UserRound} title={t('childProfile')} onPress={openChildProfile} />
    </List>
  );
}

export function RosterChildDialog({ row, onClose }: RosterChildDialogProps): ReactElement {
  const t = useRosterMessages();
  const isAdmin = useAudience() === 'admin';
  const authorText = useMarkAuthorText(row);
  const getContactText = useContactText();
  const { child, entry } = row;
  return (
    <Dialog title={child.name} onClose={onClose}>
      {entry.status !== null && authorText !== null && (
        <Row wraps>
          <StatusBadge status={entry.status} />
          <Text variant="secondary" color="muted">
            {authorText}
          </Text>
        </Row>
      )}
      {child.safetyNote ? (
        <Notice tone="negative" icon={HeartPulse} title={t('safetyNote')} message={child.safetyNote} />
      ) : null}
      {child.guardians.length > 0 && (
        <Section title={t('guardians')}>
          <Card style={{ paddingTop: spacing.xs }}>
            {child.guardians.map((guardian, index) => (
              <Stack key={index} gap="none">
                <Row justify="space-between" style={{ minHeight: size.target }}>
                  <Text isStrong>{guardian.name}</Text>
                  <ContactButtons {...guardian} />
                </Row>
                <Text variant="secondary" color="muted" selectable>
                  {getContactText(guardian)}
                </Text>
              </Stack>
            ))}
          </Card>
        </Section>
      )}
      {isAdmin && <AdminLinks row={row} onClose={onClose} />}
    </Dialog>
  );
}
