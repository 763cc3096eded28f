import { DOCUMENT_CONTENT_TYPES, MAX_FILE_MEGABYTES } from '@attendance/contract';
import type { PostEditInput, StoredFile } from '@attendance/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import type { PickedFile } from '../../../platform/platform';
import { useServices } from '../../../services';
import { Button, IconButton } from '../../../ui/Button';
import { FieldFrame } from '../../../ui/form/FieldFrame';
import type { SchemaForm } from '../../../ui/form/useSchemaForm';
import { Columns } from '../../../ui/layout/Columns';
import { List } from '../../../ui/list/List';
import { FileRow } from '../../files/FileRow';
import { useUploadReader } from '../../files/useUploadReader';
import { usePostFormMessages } from './messages';

interface AttachmentFieldProps {
  form: SchemaForm<PostEditInput>;
  initialFile: StoredFile | null;
  isOptional: boolean;
  onUploadingChange: (isUploading: boolean) => void;
}

/** Uploads a file as soon as it is picked, so that a refusal shows before the post is sent. */
export function AttachmentField({
  form,
  initialFile,
  isOptional,
  onUploadingChange,
}: AttachmentFieldProps): ReactElement {
  const t = usePostFormMessages();
  const { files } = useServices().platform;
  const write = useApiWrite();
  const readUpload = useUploadReader();
  const [file, setFile] = useState(initialFile);

  function selectFile(storedFile: StoredFile | null): void {
    setFile(storedFile);
    form.setValue('fileId', storedFile?.id ?? null, {
      shouldDirty: true,
      shouldValidate: storedFile !== null,
    });
  }

  async function uploadFile(pickedFile: PickedFile | null): Promise<void> {
    if (!pickedFile) {
      return;
    }
    onUploadingChange(true);
    try {
      selectFile(await write('uploadDocument', { name: pickedFile.name }, await readUpload(pickedFile)));
    } finally {
      onUploadingChange(false);
    }
  }

  return (
    <FieldFrame
      form={form}
      name="fileId"
      label={t('attachment')}
      hint={t('attachmentHint', { max: MAX_FILE_MEGABYTES })}
      isOptional={isOptional}
    >
      {() =>
        file ? (
          <List>
            <FileRow
              file={file}
              actions={
                <IconButton icon={X} color="muted" label={t('removeFile')} onPress={() => selectFile(null)} />
              }
            />
          </List>
        ) : (
          <Columns minColumnWidth={170} gap="sm">
            <Button
              icon={Paperclip}
              label={t('chooseFile')}
              onPress={async () => uploadFile(await files.pickDocument(DOCUMENT_CONTENT_TYPES))}
            />
            <Button
              icon={ImagePlus}
              label={t('choosePhoto')}
              onPress={async () => uploadFile(await files.pickImage())}
            />
          </Columns>
        )
      }
    </FieldFrame>
  );
}
