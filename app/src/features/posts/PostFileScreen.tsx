import type { StoredFile } from '@attendance/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { useApiQuery } from '../../api/useApiQuery';
import { useScreenParams } from '../../navigation/useScreenNavigation';
import { useServices } from '../../services';
import { IconButton } from '../../ui/Button';
import { Screen, ScrollContent } from '../../ui/screen/Screen';
import { QueryView } from '../../ui/state/QueryView';
import { isImage } from '../files/FileRow';
import { usePostsMessages } from './messages';
import { PostAttachment } from './PostAttachment';
import { usePostFileUrl, usePostFileUrlFetcher } from './usePostFileUrl';

interface FileViewerProps {
  postId: string;
  file: StoredFile;
  url: string;
}

function FileViewer({ postId, file, url }: FileViewerProps): ReactElement {
  const { EmbeddedDocument } = useServices().platform;
  if (isImage(file)) {
    return <Image aria-label={file.name} source={{ uri: url }} resizeMode="contain" style={{ flex: 1 }} />;
  }
  return EmbeddedDocument ? (
    <EmbeddedDocument url={url} title={file.name} />
  ) : (
    <ScrollContent>
      <PostAttachment postId={postId} file={file} />
    </ScrollContent>
  );
}

export function PostFileScreen(): ReactElement {
  const t = usePostsMessages();
  const { postId } = useScreenParams<'PostFile'>();
  const { externalPages } = useServices().platform;
  const postQuery = useApiQuery('getPost', { postId });
  const urlQuery = usePostFileUrl(postId);
  const fetchUrl = usePostFileUrlFetcher(postId);
  return (
    <Screen
      title={postQuery.data?.title ?? t('document')}
      width="wide"
      scrolls={false}
      actions={
        <IconButton
          icon={ExternalLink}
          label={t('openExternally')}
          onPress={async () => externalPages.openDocument(await fetchUrl())}
        />
      }
    >
      <QueryView query={postQuery}>
        {({ file }) => (
          <QueryView query={urlQuery}>
            {(url) => file && <FileViewer postId={postId} file={file} url={url} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
