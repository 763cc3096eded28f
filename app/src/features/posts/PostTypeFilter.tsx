import { POST_TYPES, type PostType } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useCommonMessages } from '../../i18n/commonMessages';
import { Chips } from '../../ui/controls/Chips';
import { FilterBar } from '../../ui/controls/FilterBar';
import { usePostsMessages } from './messages';

interface PostTypeFilterProps {
  value: PostType | null;
  onChange: (type: PostType | null) => void;
}

export function PostTypeFilter(props: PostTypeFilterProps): ReactElement {
  const t = usePostsMessages();
  const common = useCommonMessages();
  const options = [
    { value: null, label: common('all') },
    ...POST_TYPES.map((type) => ({ value: type, label: t(`${type}Filter`) })),
  ];
  return (
    <FilterBar>
      <Chips {...props} label={t('type')} options={options} />
    </FilterBar>
  );
}
