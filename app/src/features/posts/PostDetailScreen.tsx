import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useSectionLabel } from '../../navigation/sectionLabels';
import { useScreenParams } from '../../navigation/useScreenNavigation';
import { Screen } from '../../ui/screen/Screen';
import { QueryView } from '../../ui/state/QueryView';
import { useMarkSubjectSeen } from '../notifications/useMarkSubjectSeen';
import { usePostsMessages } from './messages';
import { PostContent } from './PostContent';

export function PostDetailScreen(): ReactElement {
  const t = usePostsMessages();
  const getSectionLabel = useSectionLabel();
  const { postId } = useScreenParams<'PostDetail'>();
  const query = useApiQuery('getPost', { postId });
  useMarkSubjectSeen(postId);
  return (
    <Screen title={query.data ? t(query.data.type) : getSectionLabel('News')}>
      <QueryView query={query}>{(post) => <PostContent post={post} />}</QueryView>
    </Screen>
  );
}
