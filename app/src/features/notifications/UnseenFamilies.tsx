import type { CancellationRecipient } from '@attendance/contract';
import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useApiWrite } from '../../api/useApiWrite';
import { formatPhone, joinDetails } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/Button';
import { ContactButtons } from '../../ui/ContactButtons';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { QueryView } from '../../ui/state/QueryView';
import { useNotificationsMessages } from './messages';

// Seen marks send no change signal.
const REFETCH_INTERVAL_MS = 5000;

function RecipientRow({ recipient }: { recipient: CancellationRecipient }): ReactElement {
  const { notificationId, name, phone, email, childNames, hasLogin } = recipient;
  const t = useNotificationsMessages();
  const write = useApiWrite();
  const isInformed = recipient.status === 'informed';
  const phoneText = phone ? formatPhone(phone) : t('noPhone');
  return (
    <ListRow
      title={name}
      subtitle={`${childNames.join(', ')}\n${joinDetails(phoneText, !hasLogin && t('noLogin'))}`.trim()}
      actions={
        <>
          <ContactButtons name={name} phone={phone} email={phone ? null : email} />
          <IconButton
            icon={isInformed ? SquareCheck : Square}
            color={isInformed ? 'positive' : 'outline'}
            label={t(isInformed ? 'unmarkInformed' : 'markInformed', { name })}
            onPress={() => write('setGuardianInformed', { notificationId, isInformed: !isInformed })}
          />
        </>
      }
    >
      {isInformed && <Badge tone="positive" icon={Check} label={t('informed')} />}
    </ListRow>
  );
}

function RecipientList({ recipients }: { recipients: CancellationRecipient[] }): ReactElement {
  const t = useNotificationsMessages();
  const totalCount = recipients.length;
  const awareCount = recipients.filter(({ status }) => status !== 'unseen').length;
  const summary = t('awareCount', { awareCount, totalCount });
  return (
    <Section
      title={t(awareCount === totalCount ? 'everyoneAware' : 'unseenTitle')}
      description={awareCount === totalCount ? summary : `${summary} ${t('informedHint')}`}
    >
      <ProgressBar tone="positive" label={summary} value={awareCount} max={totalCount} />
      <List>
        {recipients
          .filter(({ status }) => status !== 'seen')
          .map((recipient) => (
            <RecipientRow key={recipient.notificationId} recipient={recipient} />
          ))}
      </List>
    </Section>
  );
}

/** The office's call list for a cancelled class. It renders nothing if nobody was notified. */
export function UnseenFamilies({ classId }: { classId: string }): ReactElement {
  const query = useApiQuery(
    'listCancellationRecipients',
    { classId },
    { refetchIntervalMs: REFETCH_INTERVAL_MS },
  );
  return (
    <QueryView query={query}>
      {(recipients) => recipients.length > 0 && <RecipientList recipients={recipients} />}
    </QueryView>
  );
}
