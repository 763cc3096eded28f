import type { Participant } from '@attendance/contract';
import type { ReactElement } from 'react';
import { joinDetails, useFormatters } from '../../i18n/useFormatters';
import { Avatar } from '../../ui/Avatar';
import { ListRow } from '../../ui/list/ListRow';
import { useAgeText } from '../families/useAgeText';
import { useGroupsMessages } from './messages';

interface ParticipantRowProps {
  participant: Participant;
  today: string;
  details?: string;
  onPress?: () => void;
}

export function ParticipantRow({ participant, today, details, onPress }: ParticipantRowProps): ReactElement {
  const t = useGroupsMessages();
  const { formatDate } = useFormatters();
  const getAgeText = useAgeText(today);
  const { name, birthDate, firstDate } = participant;
  const startText = firstDate > today && t('startsOn', { date: formatDate(firstDate) });
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(getAgeText(birthDate), details, startText)}
      onPress={onPress}
    />
  );
}
