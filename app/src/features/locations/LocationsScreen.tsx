import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useApiQuery } from '../../api/useApiQuery';
import { Screen } from '../../ui/screen/Screen';
import { useScrollProps } from '../../ui/screen/useScrollProps';
import { getVisibleData, QueryEmptyState } from '../../ui/state/QueryView';
import { spacing } from '../../ui/theme/tokens';
import { LocationDialog } from './LocationDialog';
import { LocationSection } from './LocationSection';
import { useLocationsMessages } from './messages';

function LocationList(): ReactElement {
  const t = useLocationsMessages();
  const query = useApiQuery('listLocations', {});
  const scrollProps = useScrollProps();
  return (
    <FlatList
      {...scrollProps}
      contentContainerStyle={[scrollProps.contentContainerStyle, { gap: spacing.xl }]}
      data={getVisibleData(query)}
      renderItem={({ item }) => <LocationSection location={item} />}
      ListEmptyComponent={
        <QueryEmptyState query={query} icon={MapPin} title={t('emptyTitle')} message={t('emptyMessage')} />
      }
      initialNumToRender={4}
      windowSize={5}
    />
  );
}

export function LocationsScreen(): ReactElement {
  const t = useLocationsMessages();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      title={t('title')}
      scrolls={false}
      primaryAction={{ label: t('addLocation'), icon: Plus, onPress: () => setIsAdding(true) }}
    >
      <LocationList />
      {isAdding && <LocationDialog onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
