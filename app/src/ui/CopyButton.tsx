import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useCommonMessages } from '../i18n/commonMessages';
import { IconButton } from './Button';
import { useCopyText } from './useCopyText';

export function CopyButton({ name, value }: { name: string; value: string }): ReactElement {
  const common = useCommonMessages();
  const copyText = useCopyText();
  return <IconButton icon={Copy} label={common('copyValue', { name })} onPress={() => copyText(value)} />;
}
