import { setStringAsync } from 'expo-clipboard';
import { useCommonMessages } from '../i18n/commonMessages';
import { showToast } from './overlay/overlayStore';

/** Returns a function that copies `text` to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const common = useCommonMessages();
  return async (text) => {
    await setStringAsync(text);
    showToast(common('copied'));
  };
}
