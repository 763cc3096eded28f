import { POST_TYPES } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useScreenParams } from '../../../navigation/useScreenNavigation';
import { QueryStatusScreen } from '../../../ui/screen/QueryStatusScreen';
import { usePostFormMessages } from './messages';
import { PostForm } from './PostForm';

export function NewPostScreen(): ReactElement {
  const params = useScreenParams<'NewPost'>();
  return <PostForm initialType={POST_TYPES.find((type) => type === params.type)} />;
}

export function EditPostScreen(): ReactElement {
  const t = usePostFormMessages();
  const { postId } = useScreenParams<'EditPost'>();
  const query = useApiQuery('getPost', { postId });
  return query.data ? (
    <PostForm post={query.data} />
  ) : (
    <QueryStatusScreen title={t('editPost')} query={query} />
  );
}
