import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery } from '../../api/useApiQuery';
import { useSectionLabel } from '../../navigation/sectionLabels';
import { PagedList } from '../../ui/list/VirtualList';
import { Screen } from '../../ui/screen/Screen';
import { Text } from '../../ui/Text';
import { CreateJoinCodeDialog } from './CreateJoinCodeDialog';
import { JoinCodeRow } from './JoinCodeRow';
import { useJoinCodesMessages } from './messages';
import { ShareJoinCodeDialog } from './ShareJoinCodeDialog';

export function JoinCodesScreen(): ReactElement {
  const t = useJoinCodesMessages();
  const getSectionLabel = useSectionLabel();
  const query = useApiPagedQuery('listJoinCodes', {});
  const [isCreating, setIsCreating] = useState(false);
  const [createdId, setCreatedId] = useState<string | null>(null);
  const createdCode = query.data?.items.find(({ id }) => id === createdId);
  return (
    <Screen
      title={getSectionLabel('JoinCodes')}
      scrolls={false}
      primaryAction={{ label: t('newCode'), icon: Plus, onPress: () => setIsCreating(true) }}
    >
      <PagedList
        query={query}
        header={
          <Text variant="secondary" color="muted">
            {t('introduction')}
          </Text>
        }
        getKey={(joinCode) => joinCode.id}
        renderRow={(joinCode) => <JoinCodeRow joinCode={joinCode} />}
        empty={{ icon: QrCode, title: t('emptyTitle'), message: t('emptyMessage') }}
      />
      {isCreating && <CreateJoinCodeDialog onCreated={setCreatedId} onClose={() => setIsCreating(false)} />}
      {createdCode && <ShareJoinCodeDialog joinCode={createdCode} onClose={() => setCreatedId(null)} />}
    </Screen>
  );
}
