import type { GroupSummary } from '@attendance/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { Button } from '../../../ui/Button';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { QueryView } from '../../../ui/state/QueryView';
import { GroupFormDialog } from '../../groups/GroupFormDialog';
import { GroupStripe } from '../../groups/GroupStripe';
import { useLocationsMessages } from '../../locations/messages';
import { useSetupMessages } from './messages';
import { NextButton, StepScreen, type StepProps } from './StepScreen';

export function GroupsStep({ onNext, onPrevious }: StepProps): ReactElement {
  const t = useSetupMessages();
  const locationText = useLocationsMessages();
  const { formatAmount } = useFormatters();
  const query = useApiQuery('listGroups', {});
  const [dialog, setDialog] = useState<{ group?: GroupSummary } | null>(null);
  const hasGroups = Boolean(query.data?.length);
  return (
    <StepScreen
      step="groups"
      onPrevious={onPrevious}
      nextButton={<NextButton hasData={hasGroups} onNext={onNext} />}
    >
      <QueryView query={query}>
        {(groups) =>
          hasGroups && (
            <List>
              {groups.map((group) => (
                <ListRow
                  key={group.id}
                  leading={<GroupStripe groupId={group.id} />}
                  title={group.name}
                  subtitle={joinDetails(
                    locationText('roomCapacity', { count: group.capacity }),
                    t('monthlyPrice', { price: formatAmount(group.monthlyPrice) }),
                  )}
                  onPress={() => setDialog({ group })}
                />
              ))}
            </List>
          )
        }
      </QueryView>
      <Button
        variant={hasGroups ? 'tinted' : 'filled'}
        icon={Plus}
        label={t('addGroup')}
        onPress={() => setDialog({})}
      />
      {dialog && <GroupFormDialog group={dialog.group} onClose={() => setDialog(null)} />}
    </StepScreen>
  );
}
