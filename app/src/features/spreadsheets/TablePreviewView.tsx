import type { UseQueryResult } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { isConnectionError } from '../../api/apiError';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useErrorText } from '../../i18n/useErrorText';
import { EmptyState } from '../../ui/state/EmptyState';
import { ImportProgress } from './ImportProgress';
import { useSpreadsheetsMessages } from './messages';
import type { TableFile } from './useTableFile';

interface TablePreviewViewProps<Preview> {
  query: UseQueryResult<Preview>;
  file: TableFile;
  onChooseFile: () => Promise<void>;
  children: (preview: Preview) => ReactNode;
}

/** Renders a file's preview, the progress of reading it, or the reason why it was refused. */
export function TablePreviewView<Preview>({
  query,
  file,
  onChooseFile,
  children,
}: TablePreviewViewProps<Preview>): ReactNode {
  const t = useSpreadsheetsMessages();
  const common = useCommonMessages();
  const getErrorText = useErrorText();
  if (query.isError) {
    const action = isConnectionError(query.error)
      ? { label: common('retry'), onPress: (): unknown => query.refetch() }
      : { label: t('changeFile'), icon: FileUp, onPress: onChooseFile };
    return <EmptyState icon={FileX} title={file.name} message={getErrorText(query.error)} action={action} />;
  }
  return query.isPending ? (
    <ImportProgress title={t('reading')} message={t('nothingSaved')} />
  ) : (
    children(query.data)
  );
}
