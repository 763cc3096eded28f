import { IMAGE_CONTENT_TYPES, type StoredFile } from '@attendance/contract';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement, ReactNode } from 'react';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import type { PressHandler } from '../../ui/useAsyncAction';

interface FileRowProps {
  file: StoredFile;
  actions?: ReactNode;
  onPress?: PressHandler;
}

export function isImage(file: StoredFile): boolean {
  return IMAGE_CONTENT_TYPES.includes(file.contentType);
}

function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1024 ? `${kilobytes} kB` : `${Math.round(kilobytes / 1024)} MB`;
}

export function FileRow({ file, ...rowProps }: FileRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={isImage(file) ? ImageIcon : FileText} tone="accent" />}
      title={file.name}
      subtitle={formatFileSize(file.byteCount)}
    />
  );
}
