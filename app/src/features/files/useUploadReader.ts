import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@attendance/contract';
import { defineMessages } from '../../i18n/defineMessages';
import { UserFacingError } from '../../i18n/useErrorText';
import type { PickedFile } from '../../platform/platform';

const useMessages = defineMessages('files', {
  tooLarge: { en: 'Choose a file of at most {{max}} MB', pl: 'Wybierz plik o rozmiarze do {{max}} MB' },
});

/** Returns a function that reads a picked file, refusing an oversized one before it fills memory. */
export function useUploadReader(): (file: PickedFile) => Promise<Uint8Array> {
  const t = useMessages();
  return async (file) => {
    if (file.size > MAX_FILE_BYTES) {
      throw new UserFacingError(t('tooLarge', { max: MAX_FILE_MEGABYTES }));
    }
    return file.readBytes();
  };
}
