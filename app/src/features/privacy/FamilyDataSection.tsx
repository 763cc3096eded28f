import type { AnonymisationPreview } from '@attendance/contract';
import Download from 'lucide-react-native/icons/download';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useServices } from '../../services';
import { useCaller } from '../../session/useSession';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { AnonymiseFamilyDialog } from './AnonymiseFamilyDialog';
import { usePrivacyMessages } from './messages';

export function FamilyDataSection({ guardianId }: { guardianId: string }): ReactElement {
  const t = usePrivacyMessages();
  const write = useApiWrite();
  const caller = useCaller();
  const { callApi, platform } = useServices();
  const [preview, setPreview] = useState<AnonymisationPreview | null>(null);

  async function exportFamily(): Promise<void> {
    await platform.files.saveFile(await write('exportFamily', { guardianId }));
  }

  // Bypasses the query cache, because an irreversible action must not be confirmed on a stale list.
  async function loadPreview(): Promise<void> {
    setPreview(await callApi('previewAnonymisation', { guardianId }, { caller }));
  }

  return (
    <Section title={t('personalData')}>
      <List>
        <ListRow
          icon={Download}
          title={t('exportFamily')}
          subtitle={t('exportFamilyHint')}
          onPress={exportFamily}
        />
        <ListRow
          leading={<Icon source={UserX} color="negative" />}
          title={t('anonymiseFamily')}
          subtitle={t('anonymiseFamilyHint')}
          onPress={loadPreview}
        />
      </List>
      {preview && (
        <AnonymiseFamilyDialog guardianId={guardianId} preview={preview} onClose={() => setPreview(null)} />
      )}
    </Section>
  );
}
