import type { PostType } from '@attendance/contract';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery, useApiQuery } from '../../api/useApiQuery';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useSectionLabel } from '../../navigation/sectionLabels';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { PagedList } from '../../ui/list/VirtualList';
import { Screen, ScrollContent } from '../../ui/screen/Screen';
import { SplitView } from '../../ui/screen/SplitView';
import { QueryView } from '../../ui/state/QueryView';
import { useLayout } from '../../ui/theme/useLayout';
import { usePostsMessages } from './messages';
import { PostContent } from './PostContent';
import { PostRow } from './PostRow';
import { PostTypeFilter } from './PostTypeFilter';

function PostPane({ postId }: { postId: string }): ReactElement {
  const query = useApiQuery('getPost', { postId });
  return (
    <ScrollContent>
      <QueryView query={query}>{(post) => <PostContent post={post} />}</QueryView>
    </ScrollContent>
  );
}

export function PublishScreen(): ReactElement {
  const t = usePostsMessages();
  const common = useCommonMessages();
  const getSectionLabel = useSectionLabel();
  const { openScreen } = useScreenNavigation();
  const { isWide } = useLayout();
  const [type, setType] = useState<PostType | null>(null);
  const [pressedPostId, setPressedPostId] = useState<string | null>(null);
  const query = useApiPagedQuery('listPosts', { type });
  const posts = query.data?.items ?? [];
  const selectedPost = posts.find(({ id }) => id === pressedPostId) ?? posts[0];

  function openNewPostForm(): void {
    setPressedPostId(null);
    setType(null);
    openScreen('NewPost', type ? { type } : undefined);
  }

  return (
    <Screen
      title={getSectionLabel('Publish')}
      width="wide"
      scrolls={false}
      primaryAction={{ label: t('newPost'), icon: Plus, onPress: openNewPostForm }}
      toolbar={<PostTypeFilter value={type} onChange={setType} />}
    >
      <SplitView
        list={
          <PagedList
            query={query}
            getKey={(post) => post.id}
            renderRow={(post) => (
              <PostRow
                post={post}
                isSelected={isWide && post === selectedPost}
                onPress={isWide ? () => setPressedPostId(post.id) : undefined}
              />
            )}
            empty={{
              icon: Megaphone,
              title: type ? common('noResults') : t('adminEmptyTitle'),
              message: t('adminEmptyMessage'),
              action: { label: t('writePost'), onPress: openNewPostForm },
            }}
          />
        }
        detail={selectedPost && <PostPane key={selectedPost.id} postId={selectedPost.id} />}
      />
    </Screen>
  );
}
