import { OPERATOR_NAMES, type OperatorSetup } from '@attendance/contract';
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
import { requestConfirmation, showToast } from '../../../ui/overlay/overlayStore';
import { useErrorText } from '../../../i18n/useErrorText';
import { Notice } from '../../../ui/Notice';
import { AutopayKeysDialog, PayuKeysDialog } from './KeysDialogs';
import { useOperatorSettingsMessages } from './messages';

const MODE_ICONS = {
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
  const getErrorText = useErrorText();
  const write = useApiWrite();
  const [isEditing, setIsEditing] = useState(false);
  const [checkError, setCheckError] = useState<unknown>(null);
  const { operator, mode, merchantId } = setup;
  const name = OPERATOR_NAMES[operator];
  const hasOwnKeys = merchantId !== null;
  const KeysDialog = KEYS_DIALOGS[operator];

  async function checkKeys(): Promise<void> {
    setCheckError(null);
    try {
      await write('checkOperatorKeys', { operator });
      showToast(t('keysAccepted', { operator: name }));
    } catch (error) {
      setCheckError(error);
    }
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
      setCheckError(null);
    }
  }

  return (
    <Section title={name} description={t(`${operator}Description`)}>
      {checkError ? <Notice tone="negative" title={getErrorText(checkError)} /> : null}
      <List>
        <ListRow
          leading={<Icon {...MODE_ICONS[mode]} />}
          title={t(`${mode}Title`)}
          subtitle={t(`${mode}Message`, { merchant: `${t(`${operator}MerchantId`)}: ${merchantId}` })}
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
          onSaved={() => void checkKeys()}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
