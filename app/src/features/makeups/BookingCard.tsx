import type { Makeup, MakeupClass } from '@attendance/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { capitalizeText, joinDetails, useFormatters } from '../../i18n/useFormatters';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/layout/Card';
import { Columns } from '../../ui/layout/Columns';
import { Row, Stack } from '../../ui/layout/Stack';
import { requestConfirmation } from '../../ui/overlay/overlayStore';
import { Text } from '../../ui/Text';
import { formatTimeRange } from '../timetable/times';
import { useMakeupsMessages } from './messages';
import { useIsBookable } from './useIsBookable';

interface BookingCardProps {
  makeup: Makeup;
  targetClass: MakeupClass;
  /** The subject of the screen that shows the card. */
  subject: 'makeup' | 'missedClass' | 'targetClass';
}

function BookingActions({ makeup, subject }: Omit<BookingCardProps, 'targetClass'>): ReactElement {
  const t = useMakeupsMessages();
  const { formatDate } = useFormatters();
  const { openScreen, replaceScreen } = useScreenNavigation();
  const write = useApiWrite();
  const makeupId = makeup.id;

  async function cancelBooking(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('cancelBookingTitle'),
      message: t('cancelBookingMessage', { date: formatDate(makeup.lastDate, 'short') }),
      confirmLabel: t('cancelBooking'),
      cancelLabel: t('keepBooking'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write('cancelMakeupBooking', { makeupId });
    }
  }

  // A change ends the family's access to the target class, so its screen must leave the stack.
  if (subject === 'targetClass') {
    return <Button label={t('changeOrCancel')} onPress={() => replaceScreen('BookMakeup', { makeupId })} />;
  }
  return (
    <Columns minColumnWidth={140} gap="sm">
      {subject === 'missedClass' && (
        <Button label={t('change')} onPress={() => openScreen('BookMakeup', { makeupId })} />
      )}
      <Button variant="plain" label={t('cancelBooking')} onPress={cancelBooking} />
    </Columns>
  );
}

export function BookingCard({ makeup, targetClass, subject }: BookingCardProps): ReactElement {
  const t = useMakeupsMessages();
  const { formatDate, formatDateTime } = useFormatters();
  const isChangeable = useIsBookable(makeup);
  const { status, changeDeadline } = makeup;
  const isUsed = status === 'used';
  return (
    <Card>
      <Row>
        <Badge
          tone={isUsed ? 'neutral' : 'positive'}
          icon={CalendarCheck}
          label={t(isUsed ? 'used' : 'booked')}
        />
      </Row>
      <Stack gap="none">
        <Text variant="heading">
          {`${capitalizeText(formatDate(targetClass.date, 'weekdayShort'))}, ${formatTimeRange(targetClass)}`}
        </Text>
        <Text>{targetClass.groupName}</Text>
        <Text variant="secondary" color="muted">
          {joinDetails(targetClass.locationName, targetClass.roomName)}
        </Text>
      </Stack>
      {!isUsed && changeDeadline && (
        <Text variant="secondary" color="muted">
          {isChangeable ? t('changeUntil', { deadline: formatDateTime(changeDeadline) }) : t('changeClosed')}
        </Text>
      )}
      {isChangeable && <BookingActions makeup={makeup} subject={subject} />}
    </Card>
  );
}
