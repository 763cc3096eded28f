import { calculateDiscountedPrice, type ChildEnrolment } from '@attendance/contract';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LogOut from 'lucide-react-native/icons/log-out';
import Tag from 'lucide-react-native/icons/tag';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { formatPercent, joinLines, useFormatters } from '../../../i18n/useFormatters';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { useAudience } from '../../../session/useSession';
import { Badge } from '../../../ui/Badge';
import { ListRow } from '../../../ui/list/ListRow';
import { ActionMenu } from '../../../ui/overlay/ActionMenu';
import { formatWeeklyRooms, useWeeklyTimesText } from '../../groups/useWeeklyTimesText';
import { useEnrolmentMessages } from '../messages';
import { useMonthlyPriceText } from '../openGroups/useMonthlyPriceText';
import { DiscountDialog } from './DiscountDialog';
import { MoveDialog } from './MoveDialog';
import { WithdrawDialog } from './WithdrawDialog';

interface EnrolmentProps {
  enrolment: ChildEnrolment;
}

function EnrolmentMenu({ enrolment }: EnrolmentProps): ReactElement {
  const t = useEnrolmentMessages();
  const write = useApiWrite();
  const isAdmin = useAudience() === 'admin';
  const [dialog, setDialog] = useState<'discount' | 'move' | 'withdraw' | null>(null);
  const dialogProps = { enrolment, onClose: () => setDialog(null) };
  const canMove = isAdmin && enrolment.lastDate === null;
  return (
    <>
      <ActionMenu
        title={enrolment.groupName}
        actions={[
          isAdmin && { label: t('discount'), icon: Tag, onPress: () => setDialog('discount') },
          canMove && { label: t('moveToGroup'), icon: ArrowRightLeft, onPress: () => setDialog('move') },
          canMove &&
            enrolment.isScheduledMove && {
              label: t('cancelMove'),
              icon: Undo,
              onPress: () => write('cancelScheduledMove', { enrolmentId: enrolment.id }),
            },
          { label: t('withdraw'), icon: LogOut, isDestructive: true, onPress: () => setDialog('withdraw') },
        ]}
      />
      {dialog === 'discount' && <DiscountDialog {...dialogProps} />}
      {dialog === 'move' && <MoveDialog {...dialogProps} />}
      {dialog === 'withdraw' && <WithdrawDialog {...dialogProps} />}
    </>
  );
}

export function EnrolmentRow({ enrolment }: EnrolmentProps): ReactElement {
  const t = useEnrolmentMessages();
  const { formatAmount, formatDate } = useFormatters();
  const getWeeklyTimesText = useWeeklyTimesText();
  const getPriceText = useMonthlyPriceText();
  const today = useSchoolTime().date;
  const { weeklyTimes, firstDate, lastDate, discountPercent, discountAmount } = enrolment;
  const details = joinLines(
    getWeeklyTimesText(weeklyTimes),
    formatWeeklyRooms(weeklyTimes),
    enrolment.teacherName,
  );
  const discount = discountAmount === null ? formatPercent(discountPercent) : formatAmount(discountAmount);
  return (
    <ListRow
      title={enrolment.groupName}
      subtitle={details}
      actions={enrolment.canWithdraw && <EnrolmentMenu enrolment={enrolment} />}
    >
      <Badge label={getPriceText(calculateDiscountedPrice(enrolment.monthlyPrice, enrolment))} />
      {(discountPercent !== null || discountAmount !== null) && (
        <Badge tone="positive" icon={Tag} label={t('discountBadge', { discount })} />
      )}
      {firstDate > today && (
        <Badge tone="accent" icon={CalendarClock} label={t('fromDate', { date: formatDate(firstDate) })} />
      )}
      {lastDate !== null && (
        <Badge tone="warning" icon={CalendarClock} label={t('untilDate', { date: formatDate(lastDate) })} />
      )}
    </ListRow>
  );
}
