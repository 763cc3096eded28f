import { OPERATOR_NAMES, type OperatorSetup } from '@attendance/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import KeyRound from 'lucide-react-native/icons/key-round';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { CopyButton } from '../../../ui/CopyButton';
import { Icon } from '../../../ui/Icon';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { ActionMenu } from '../../../ui/overlay/ActionMenu';
import { requestConfirmation, showErrorToast, showToast } from '../../../ui/overlay/overlayStore';
import { AutopayKeysDialog, PayuKeysDialog } from './KeysDialogs';
import { useOperatorSettingsMessages } from './messages';

const STATUS_ICONS = {
  refused: { source: CircleAlert, color: 'negative' },
  disabled: { source: Unplug, color: 'muted' },
  sharedSandbox: { source: FlaskConical, color: 'warning' },
  sandbox: { source: FlaskConical, color: 'warning' },
  production: { source: CircleCheck, color: 'positive' },
} as const;

const KEYS_DIALOGS = { payu: PayuKeysDialog, autopay: AutopayKeysDialog };

interface OperatorSectionProps {
  setup: OperatorSetup;
  isSandboxAllowed: boolean;
}

export function OperatorSection({ setup, isSandboxAllowed }: OperatorSectionProps): ReactElement {
  const t = useOperatorSettingsMessages();
  const write = useApiWrite();
  const [isEditing, setIsEditing] = useState(false);
  const { operator, merchantId } = setup;
  const status = setup.isLastOrderRefused ? 'refused' : setup.mode;
  const name = OPERATOR_NAMES[operator];
  const hasOwnKeys = merchantId !== null;
  const KeysDialog = KEYS_DIALOGS[operator];

  async function checkKeys(): Promise<void> {
    await write('checkOperatorKeys', { operator });
    showToast(t('keysAccepted', { operator: name }));
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('removeTitle', { operator: name }),
      message: t('removeMessage'),
      confirmLabel: t('removeKeys'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write('removeOperatorKeys', { operator });
    }
  }

  return (
    <Section title={name} description={t(`${operator}Description`)}>
      <List>
        <ListRow
          leading={<Icon {...STATUS_ICONS[status]} />}
          title={t(`${status}Title`)}
          subtitle={t(`${status}Message`, { merchant: `${t(`${operator}MerchantId`)}: ${merchantId}` })}
          actions={
            hasOwnKeys && (
              <ActionMenu
                title={name}
                actions={[
                  { label: t('checkKeys'), icon: PlugZap, onPress: checkKeys },
                  { label: t('removeKeys'), icon: Unplug, isDestructive: true, onPress: confirmRemoval },
                ]}
              />
            )
          }
        />
        <ListRow
          icon={KeyRound}
          title={t(hasOwnKeys ? 'replaceKeys' : 'enterKeys', { operator: name })}
          onPress={() => setIsEditing(true)}
        />
        {(['notificationUrl', 'returnUrl'] as const).map((key) => (
          <ListRow
            key={key}
            title={t(key)}
            subtitle={setup[key]}
            actions={<CopyButton name={`${name}, ${t(key)}`} value={setup[key]} />}
          />
        ))}
      </List>
      {isEditing && (
        <KeysDialog
          isSandboxAllowed={isSandboxAllowed}
          onSaved={() => void checkKeys().catch(showErrorToast)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
