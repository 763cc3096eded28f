import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/state/EmptyState';
import { QueryView } from '../../ui/state/QueryView';
import { LocationDialog } from './LocationDialog';
import { LocationSection } from './LocationSection';
import { useLocationsMessages } from './messages';

export function LocationsScreen(): ReactElement {
  const t = useLocationsMessages();
  const query = useApiQuery('listLocations', {});
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      title={t('title')}
      primaryAction={{ label: t('addLocation'), icon: Plus, onPress: () => setIsAdding(true) }}
    >
      <QueryView query={query}>
        {(locations) =>
          locations.length === 0 ? (
            <EmptyState icon={MapPin} title={t('emptyTitle')} message={t('emptyMessage')} />
          ) : (
            locations.map((location) => <LocationSection key={location.id} location={location} />)
          )
        }
      </QueryView>
      {isAdding && <LocationDialog onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
