import type { StoredFile } from '@attendance/contract';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useServices } from '../../services';
import { List } from '../../ui/list/List';
import { Touchable } from '../../ui/Touchable';
import { FileRow, isImage } from '../files/FileRow';
import { usePostFileUrl, usePostFileUrlFetcher } from './usePostFileUrl';

interface PostAttachmentProps {
  postId: string;
  file: StoredFile;
}

function ImagePreview({
  postId,
  file,
  onPress,
}: PostAttachmentProps & { onPress: () => void }): ReactElement {
  const { data: url } = usePostFileUrl(postId);
  return (
    <Touchable aria-label={file.name} onPress={onPress} style={styles.preview}>
      {url ? <Image source={{ uri: url }} style={StyleSheet.absoluteFill} /> : null}
    </Touchable>
  );
}

export function PostAttachment({ postId, file }: PostAttachmentProps): ReactElement {
  const { EmbeddedDocument, externalPages } = useServices().platform;
  const { openScreen } = useScreenNavigation();
  const fetchUrl = usePostFileUrlFetcher(postId);
  const openViewer = (): void => openScreen('PostFile', { postId });
  const openExternally = async (): Promise<void> => externalPages.openDocument(await fetchUrl());
  return (
    <List>
      {isImage(file) ? (
        <ImagePreview postId={postId} file={file} onPress={openViewer} />
      ) : (
        <FileRow file={file} onPress={EmbeddedDocument ? openViewer : openExternally} />
      )}
    </List>
  );
}

const styles = StyleSheet.create({ preview: { width: '100%', aspectRatio: 4 / 3 } });
