import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { useRequestsMessages } from './requests/messages';
import { RequestDialog } from './requests/RequestDialog';
import { RequestRow } from './requests/RequestRow';

const MAX_ROW_COUNT = 10;

/** A group's open requests, for the admin. It renders nothing while there are none. */
export function GroupWaitingList({ groupId }: { groupId: string }): ReactElement | null {
  const t = useRequestsMessages();
  const { openScreen } = useScreenNavigation();
  const requests = useApiQuery('listEnrolmentRequests', { filter: 'open', groupId }).data?.items ?? [];
  const [openedId, setOpenedId] = useState<string | null>(null);
  const openedRequest = requests.find(({ id }) => id === openedId);
  if (requests.length === 0) {
    return null;
  }
  return (
    <Section title={t('groupSectionTitle')}>
      <List>
        {requests.slice(0, MAX_ROW_COUNT).map((request) => (
          <RequestRow key={request.id} request={request} onPress={() => setOpenedId(request.id)} />
        ))}
        {requests.length > MAX_ROW_COUNT && (
          <ListRow title={t('showAll')} onPress={() => openScreen('Requests', { groupId })} />
        )}
      </List>
      {openedRequest && <RequestDialog request={openedRequest} onClose={() => setOpenedId(null)} />}
    </Section>
  );
}
