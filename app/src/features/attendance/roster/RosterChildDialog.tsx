import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { formatPhone } from '../../../i18n/useFormatters';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { useAudience } from '../../../session/useSession';
import { ContactButtons } from '../../../ui/ContactButtons';
import { Section } from '../../../ui/layout/Section';
import { Row } from '../../../ui/layout/Stack';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { Notice } from '../../../ui/Notice';
import { Dialog } from '../../../ui/overlay/Dialog';
import { Text } from '../../../ui/Text';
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
      <Section title={t('guardians')}>
        <List>
          {child.guardians.map(({ name, phone, email }, index) => (
            <ListRow
              key={index}
              title={name}
              subtitle={[phone && formatPhone(phone), email].filter(Boolean).join('\n') || t('noContact')}
              actions={<ContactButtons name={name} phone={phone} email={email} />}
            />
          ))}
        </List>
      </Section>
      {isAdmin && <AdminLinks row={row} onClose={onClose} />}
    </Dialog>
  );
}
