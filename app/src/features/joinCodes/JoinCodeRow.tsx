import type { JoinCode } from '@attendance/contract';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { joinDetails } from '../../i18n/useFormatters';
import { CopyButton } from '../../ui/CopyButton';
import { ListRow } from '../../ui/list/ListRow';
import { ActionMenu } from '../../ui/overlay/ActionMenu';
import { requestConfirmation } from '../../ui/overlay/overlayStore';
import { EditJoinCodeDialog } from './EditJoinCodeDialog';
import { JoinCodeBadges } from './JoinCodeBadges';
import { useJoinCodesMessages } from './messages';
import { ShareJoinCodeDialog } from './ShareJoinCodeDialog';

export function JoinCodeRow({ joinCode }: { joinCode: JoinCode }): ReactElement {
  const t = useJoinCodesMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const [dialog, setDialog] = useState<'share' | 'edit' | null>(null);
  const { id, code, role, groupName, status } = joinCode;
  const isActive = status === 'active';

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('revokeTitle', { code }),
      message: t('revokeMessage'),
      confirmLabel: t('revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write('revokeJoinCode', { joinCodeId: id });
    }
  }

  return (
    <>
      <ListRow
        icon={QrCode}
        title={code}
        subtitle={joinDetails(common(role), groupName)}
        isStruckThrough={!isActive}
        onPress={() => setDialog(isActive ? 'share' : 'edit')}
        actions={
          <>
            {isActive && <CopyButton name={code} value={code} />}
            <ActionMenu
              title={code}
              actions={[
                { label: t('editLimits'), icon: Pencil, onPress: () => setDialog('edit') },
                { label: t('revoke'), icon: Ban, isDestructive: true, onPress: confirmRevocation },
              ]}
            />
          </>
        }
      >
        <JoinCodeBadges joinCode={joinCode} />
      </ListRow>
      {dialog === 'share' && <ShareJoinCodeDialog joinCode={joinCode} onClose={() => setDialog(null)} />}
      {dialog === 'edit' && <EditJoinCodeDialog joinCode={joinCode} onClose={() => setDialog(null)} />}
    </>
  );
}
