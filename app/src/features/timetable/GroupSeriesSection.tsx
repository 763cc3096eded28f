import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { QueryView } from '../../ui/state/QueryView';
import { AddClassesDialog } from './AddClassesDialog';
import { useEditingMessages } from './editing/messages';
import { SeriesRow } from './editing/SeriesRow';

export function GroupSeriesSection({ groupId }: { groupId: string }): ReactElement {
  const t = useEditingMessages();
  const { openScreen } = useScreenNavigation();
  const query = useApiQuery('listGroupSeries', { groupId });
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section
      title={t('weeklyClasses')}
      action={
        <Button
          variant="plain"
          label={t('showInTimetable')}
          onPress={() => openScreen('Timetable', { groupId })}
        />
      }
    >
      <QueryView query={query}>
        {(seriesList) => (
          <List>
            {seriesList.map((series) => (
              <SeriesRow key={series.id} series={series} />
            ))}
            <ListRow icon={Plus} title={t('addClasses')} onPress={() => setIsAdding(true)} />
          </List>
        )}
      </QueryView>
      {isAdding && <AddClassesDialog groupId={groupId} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
