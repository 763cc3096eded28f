import { FAMILY_FILTERS, type FamilyFilter } from '@attendance/contract';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery } from '../../../api/useApiQuery';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useSectionLabel } from '../../../navigation/sectionLabels';
import { useScreenNavigation, useScreenParams } from '../../../navigation/useScreenNavigation';
import { Avatar } from '../../../ui/Avatar';
import { Chips } from '../../../ui/controls/Chips';
import { FilterBar } from '../../../ui/controls/FilterBar';
import { SearchInput } from '../../../ui/controls/SearchInput';
import { ListRow } from '../../../ui/list/ListRow';
import { PagedList } from '../../../ui/list/VirtualList';
import { Screen, ScrollContent } from '../../../ui/screen/Screen';
import { SplitView } from '../../../ui/screen/SplitView';
import { useLayout } from '../../../ui/theme/useLayout';
import { useFamiliesMessages } from '../messages';
import { FamiliesMenu } from './FamiliesMenu';
import { FamilyDetail } from './FamilyDetail';
import { useGuardiansMessages } from './messages';

export function FamiliesScreen(): ReactElement {
  const t = useGuardiansMessages();
  const getSectionLabel = useSectionLabel();
  const familiesText = useFamiliesMessages();
  const common = useCommonMessages();
  const { isWide } = useLayout();
  const { openScreen, setParams } = useScreenNavigation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<FamilyFilter>('current');
  const query = useApiPagedQuery('listFamilies', { search, filter });
  const selectedId = useScreenParams<'Families'>().guardianId ?? query.data?.items[0]?.id;
  const noFamiliesState = {
    icon: Users,
    title: t('emptyTitle'),
    message: t('emptyMessage'),
    action: { icon: FileUp, label: t('importFamilies'), onPress: () => openScreen('FamilyImport') },
  };

  function openFamily(guardianId: string): void {
    if (isWide) {
      setParams({ guardianId });
    } else {
      openScreen('FamilyDetail', { guardianId });
    }
  }

  const list = (
    <PagedList
      query={query}
      header={
        <>
          <SearchInput label={familiesText('searchPeople')} onSearch={setSearch} />
          <FilterBar>
            <Chips
              label={getSectionLabel('Families')}
              options={FAMILY_FILTERS.map((value) => ({ value, label: t(value) }))}
              value={filter}
              onChange={setFilter}
            />
          </FilterBar>
        </>
      }
      getKey={(guardian) => guardian.id}
      renderRow={({ id, name, childNames }) => (
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={childNames.join(', ') || familiesText('noChildren')}
          isSelected={isWide && id === selectedId}
          onPress={() => openFamily(id)}
        />
      )}
      empty={search || filter !== 'current' ? { icon: SearchX, title: common('noResults') } : noFamiliesState}
    />
  );

  return (
    <Screen
      title={getSectionLabel('Families')}
      width="wide"
      scrolls={false}
      actions={<FamiliesMenu />}
      primaryAction={{ label: familiesText('addChild'), icon: Plus, onPress: () => openScreen('AddChild') }}
    >
      <SplitView
        list={list}
        detail={
          selectedId ? (
            <ScrollContent key={selectedId}>
              <FamilyDetail guardianId={selectedId} />
            </ScrollContent>
          ) : null
        }
      />
    </Screen>
  );
}
