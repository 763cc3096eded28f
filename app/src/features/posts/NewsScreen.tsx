import type { PostType } from '@attendance/contract';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery } from '../../api/useApiQuery';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useSectionLabel } from '../../navigation/sectionLabels';
import { PagedList } from '../../ui/list/VirtualList';
import { Screen } from '../../ui/screen/Screen';
import { usePostsMessages } from './messages';
import { PostRow } from './PostRow';
import { PostTypeFilter } from './PostTypeFilter';

export function NewsScreen(): ReactElement {
  const t = usePostsMessages();
  const common = useCommonMessages();
  const getSectionLabel = useSectionLabel();
  const [type, setType] = useState<PostType | null>(null);
  const query = useApiPagedQuery('listPosts', { type });
  return (
    <Screen
      title={getSectionLabel('News')}
      scrolls={false}
      toolbar={<PostTypeFilter value={type} onChange={setType} />}
    >
      <PagedList
        query={query}
        getKey={(post) => post.id}
        renderRow={(post) => <PostRow post={post} />}
        empty={{
          icon: Megaphone,
          title: type ? common('noResults') : t('emptyTitle'),
          message: t('emptyMessage'),
        }}
      />
    </Screen>
  );
}
