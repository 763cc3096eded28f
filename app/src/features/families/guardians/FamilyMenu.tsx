import type { Guardian } from '@attendance/contract';
import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { joinDetails } from '../../../i18n/useFormatters';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { ActionMenu } from '../../../ui/overlay/ActionMenu';
import { requestConfirmation } from '../../../ui/overlay/overlayStore';
import { useStartPreview } from '../../overview/preview/useStartPreview';
import { GuardianPickerDialog } from '../GuardianPickerDialog';
import { EditGuardianDialog } from './EditGuardianDialog';
import { useGuardiansMessages } from './messages';

export function FamilyMenu({ guardian }: { guardian: Guardian }): ReactElement {
  const t = useGuardiansMessages();
  const write = useApiWrite();
  const { setParams } = useScreenNavigation();
  const startPreview = useStartPreview();
  const [dialog, setDialog] = useState<'edit' | 'merge' | null>(null);

  async function confirmMerge(target: Guardian): Promise<void> {
    const message = t('mergeMessage', {
      sourceName: guardian.name,
      targetText: joinDetails(target.name, target.email),
    });
    const isConfirmed = await requestConfirmation({
      title: t('mergeTitle'),
      message,
      confirmLabel: t('mergeConfirmation'),
    });
    if (isConfirmed) {
      await write('mergeGuardian', { guardianId: guardian.id, targetGuardianId: target.id });
      setParams({ guardianId: target.id });
    }
  }

  async function confirmArchiving(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('archiveFamilyTitle'),
      message: t('archiveFamilyMessage'),
      confirmLabel: t('archiveFamily'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write('archiveFamily', { guardianId: guardian.id });
    }
  }

  return (
    <>
      <ActionMenu
        title={guardian.name}
        actions={[
          { label: t('editGuardian'), icon: Pencil, onPress: () => setDialog('edit') },
          { label: t('preview'), icon: Eye, onPress: () => startPreview(guardian) },
          guardian.loginStatus !== 'active' && {
            label: t('merge'),
            icon: Merge,
            onPress: () => setDialog('merge'),
          },
          { label: t('archiveFamily'), icon: Archive, isDestructive: true, onPress: confirmArchiving },
        ]}
      />
      {dialog === 'edit' && <EditGuardianDialog guardian={guardian} onClose={() => setDialog(null)} />}
      {dialog === 'merge' && (
        <GuardianPickerDialog
          title={t('mergePickerTitle')}
          onSelect={confirmMerge}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
