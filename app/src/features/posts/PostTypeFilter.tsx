import { POST_TYPES, type PostType } from '@attendance/contract';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useCommonMessages } from '../../i18n/commonMessages';
import { Chips } from '../../ui/controls/Chips';
import { useLayout } from '../../ui/theme/useLayout';
import { usePostsMessages } from './messages';

interface PostTypeFilterProps {
  value: PostType | null;
  onChange: (type: PostType | null) => void;
}

export function PostTypeFilter(props: PostTypeFilterProps): ReactElement {
  const t = usePostsMessages();
  const common = useCommonMessages();
  const { gutter } = useLayout();
  const options = [
    { value: null, label: common('all') },
    ...POST_TYPES.map((type) => ({ value: type, label: t(`${type}Filter`) })),
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={{ paddingHorizontal: gutter }}
    >
      <Chips {...props} label={t('type')} options={options} />
    </ScrollView>
  );
}
