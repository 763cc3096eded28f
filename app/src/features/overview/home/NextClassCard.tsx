import { addDays, type ChildClass, type LocalInstant } from '@attendance/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { capitalizeText, joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { Icon } from '../../../ui/Icon';
import { HeroCard } from '../../../ui/layout/Card';
import { Row, Stack } from '../../../ui/layout/Stack';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { ChildClassBadges, hasChildClassBadges } from '../../attendance/ChildClassBadges';
import { ClassStatusBadges, hasStatusBadges } from '../../timetable/ClassStatusBadges';
import { useHomeMessages } from './messages';

interface NextClassCardProps {
  item: ChildClass;
  now: LocalInstant;
  onPress: () => void;
}

function useDayText({ date, startsAt }: ChildClass, now: LocalInstant): string {
  const t = useHomeMessages();
  const common = useCommonMessages();
  const { formatDate } = useFormatters();
  if (date === now.date) {
    return t(startsAt <= now.instant ? 'inProgress' : 'today');
  }
  const dateText = formatDate(date, 'weekdayLong');
  return date === addDays(now.date, 1) ? joinDetails(common('tomorrow'), dateText) : capitalizeText(dateText);
}

export function NextClassCard({ item, now, onPress }: NextClassCardProps): ReactElement {
  const dayText = useDayText(item, now);
  return (
    <Touchable onPress={onPress}>
      <HeroCard>
        <Stack gap="xs">
          <Text variant="secondary" isStrong color="highlight">
            {dayText}
          </Text>
          <Text variant="figure" color="onHero">
            {item.startTime}
            <Text variant="heading" color="onHeroMuted">{` – ${item.endTime}`}</Text>
          </Text>
          <Text isStrong color="onHero">
            {joinDetails(item.groupName, item.childName)}
          </Text>
        </Stack>
        {(hasStatusBadges(item) || hasChildClassBadges(item)) && (
          <Row wraps gap="xs">
            <ClassStatusBadges item={item} />
            <ChildClassBadges item={item} />
          </Row>
        )}
        <Row>
          <Icon source={MapPin} color="onHeroMuted" />
          <Stack gap="none" fills>
            <Text variant="secondary" color="onHero">
              {joinDetails(item.locationName, item.roomName)}
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {item.address}
            </Text>
          </Stack>
          <Icon source={ChevronRight} color="onHeroMuted" />
        </Row>
      </HeroCard>
    </Touchable>
  );
}
