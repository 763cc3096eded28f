import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useCommonMessages } from '../i18n/commonMessages';
import { IconButton } from './Button';
import { showToast } from './overlay/overlayStore';

export function CopyButton({ name, value }: { name: string; value: string }): ReactElement {
  const common = useCommonMessages();

  async function copyValue(): Promise<void> {
    await setStringAsync(value);
    showToast(common('copied'));
  }

  return <IconButton icon={Copy} label={common('copyValue', { name })} onPress={copyValue} />;
}
