import type { ChildProfile, Guardian } from '@attendance/contract';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { Badge } from '../../../ui/Badge';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { ActionMenu } from '../../../ui/overlay/ActionMenu';
import { requestConfirmation } from '../../../ui/overlay/overlayStore';
import { GuardianRow } from './GuardianRow';
import { LinkGuardianDialog } from './LinkGuardianDialog';
import { useGuardiansMessages } from './messages';

function GuardianLinkMenu({ childId, guardian }: { childId: string; guardian: Guardian }): ReactElement {
  const t = useGuardiansMessages();
  const write = useApiWrite();
  const link = { childId, guardianId: guardian.id };

  async function confirmUnlinking(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('unlinkTitle', { name: guardian.name }),
      message: t('unlinkMessage'),
      confirmLabel: t('unlink'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write('unlinkGuardian', link);
    }
  }

  return (
    <ActionMenu
      title={guardian.name}
      actions={[
        { label: t('makePrimary'), icon: Star, onPress: () => write('setPrimaryGuardian', link) },
        { label: t('unlink'), icon: Unlink, isDestructive: true, onPress: confirmUnlinking },
      ]}
    />
  );
}

export function ChildGuardiansSection({ child }: { child: ChildProfile }): ReactElement {
  const t = useGuardiansMessages();
  const [isLinking, setIsLinking] = useState(false);
  return (
    <Section title={t('guardians')}>
      <List>
        {child.guardians.map((guardian, index) => (
          <GuardianRow
            key={guardian.id}
            guardian={guardian}
            actions={index > 0 && <GuardianLinkMenu childId={child.id} guardian={guardian} />}
          >
            {index === 0 && <Badge tone="accent" icon={Star} label={t('primaryGuardian')} />}
          </GuardianRow>
        ))}
        {!child.isArchived && (
          <ListRow icon={Plus} title={t('addGuardian')} onPress={() => setIsLinking(true)} />
        )}
      </List>
      {isLinking && <LinkGuardianDialog childId={child.id} onClose={() => setIsLinking(false)} />}
    </Section>
  );
}
