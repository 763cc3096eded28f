import { MAX_TABLE_BYTES, TABLE_LIMITS } from '@attendance/contract';
import { useState } from 'react';
import { defineMessages } from '../../i18n/defineMessages';
import { UserFacingError } from '../../i18n/useErrorText';
import { useServices } from '../../services';

export interface TableFile {
  /** Differs each time a file is chosen, because its content may have changed. */
  id: string;
  name: string;
  bytes: Uint8Array;
}

interface TableFileState {
  file: TableFile | null;
  chooseFile: () => Promise<void>;
}

// Phones and banks label CSV files with many types, so the server checks the content instead.
const ANY_MIME_TYPE = ['*/*'];

const useMessages = defineMessages('tableFile', {
  tooLarge: {
    en: 'This file is larger than {{max}} MB. Split it into smaller ones.',
    pl: 'Ten plik ma ponad {{max}} MB. Podziel go na mniejsze.',
  },
});

export function useTableFile(): TableFileState {
  const t = useMessages();
  const { platform } = useServices();
  const [file, setFile] = useState<TableFile | null>(null);

  async function chooseFile(): Promise<void> {
    const pickedFile = await platform.files.pickDocument(ANY_MIME_TYPE);
    if (!pickedFile) {
      return;
    }
    if (pickedFile.size > MAX_TABLE_BYTES) {
      throw new UserFacingError(t('tooLarge', { max: TABLE_LIMITS.fileMegabytes }));
    }
    setFile({ id: platform.generateId(), name: pickedFile.name, bytes: await pickedFile.readBytes() });
  }

  return { file, chooseFile };
}
