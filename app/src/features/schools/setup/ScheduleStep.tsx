import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { Badge } from '../../../ui/Badge';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { Notice } from '../../../ui/Notice';
import { QueryView } from '../../../ui/state/QueryView';
import { GroupStripe } from '../../groups/GroupStripe';
import { useWeeklyTimesText } from '../../groups/useWeeklyTimesText';
import { AddClassesDialog } from '../../timetable/AddClassesDialog';
import { useSetupMessages } from './messages';
import { NextButton, StepScreen, type StepProps } from './StepScreen';

export function ScheduleStep({ onNext, onPrevious }: StepProps): ReactElement {
  const t = useSetupMessages();
  const getWeeklyTimesText = useWeeklyTimesText();
  const groupsQuery = useApiQuery('listGroups', {});
  const { data: locations } = useApiQuery('listLocations', {});
  const { data: school } = useApiQuery('getSchool', {});
  const [selectedGroupId, setSelectedGroupId] = useState<string | null>(null);
  const hasNoRooms = locations?.every(({ rooms }) => rooms.length === 0);
  return (
    <StepScreen
      step="schedule"
      onPrevious={onPrevious}
      nextButton={<NextButton hasData={school?.hasClasses ?? false} onNext={onNext} />}
    >
      <QueryView query={groupsQuery}>
        {(groups) =>
          groups.length === 0 || hasNoRooms ? (
            <Notice title={t('scheduleBlockedTitle')} message={t('scheduleBlockedMessage')} />
          ) : (
            <List>
              {groups.map(({ id, name, weeklyTimes }) => (
                <ListRow
                  key={id}
                  leading={<GroupStripe groupId={id} />}
                  title={name}
                  subtitle={getWeeklyTimesText(weeklyTimes)}
                  onPress={() => setSelectedGroupId(id)}
                >
                  {weeklyTimes.length === 0 && (
                    <Badge tone="accent" icon={CalendarPlus} label={t('addClasses')} />
                  )}
                </ListRow>
              ))}
            </List>
          )
        }
      </QueryView>
      {selectedGroupId !== null && (
        <AddClassesDialog groupId={selectedGroupId} onClose={() => setSelectedGroupId(null)} />
      )}
    </StepScreen>
  );
}
