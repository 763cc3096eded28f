import type { Makeup } from '@attendance/contract';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useApiPagedQuery, useApiQuery } from '../../api/useApiQuery';
import { useApiWrite } from '../../api/useApiWrite';
import { useFormatters } from '../../i18n/useFormatters';
import { useScreenParams } from '../../navigation/useScreenNavigation';
import { useAudience } from '../../session/useSession';
import { Section } from '../../ui/layout/Section';
import { PagedList } from '../../ui/list/VirtualList';
import { ActionMenu } from '../../ui/overlay/ActionMenu';
import { requestConfirmation } from '../../ui/overlay/overlayStore';
import { Screen, ScrollContent } from '../../ui/screen/Screen';
import { getVisibleData, QueryView } from '../../ui/state/QueryView';
import { BookingCard } from './BookingCard';
import { MakeupPanel } from './MakeupPanel';
import { useMakeupsMessages } from './messages';
import { SlotRow } from './SlotRow';
import { useIsBookable } from './useIsBookable';
import { useMissedClassText } from './useMissedClassText';

type SlotsQuery = ReturnType<typeof useApiPagedQuery<'listMakeupSlots'>>;

function RevokeMenu({ makeupId }: { makeupId: string }): ReactElement {
  const t = useMakeupsMessages();
  const write = useApiWrite();

  async function revokeMakeup(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('revokeTitle'),
      message: t('revokeMessage'),
      confirmLabel: t('revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write('revokeMakeup', { makeupId });
    }
  }

  return (
    <ActionMenu
      title={t('title')}
      actions={[{ label: t('revoke'), icon: Trash, isDestructive: true, onPress: revokeMakeup }]}
    />
  );
}

function SlotList({ makeup, query }: { makeup: Makeup; query: SlotsQuery }): ReactElement {
  const t = useMakeupsMessages();
  const { formatDate } = useFormatters();
  const isBookable = useIsBookable(makeup);
  const { targetClass } = makeup;
  const date = formatDate(makeup.lastDate, 'short');
  const noSlotReason = query.data?.noSlotReason;
  if (!isBookable) {
    return (
      <ScrollContent>
        <MakeupPanel makeup={makeup} />
      </ScrollContent>
    );
  }
  return (
    <PagedList
      query={query}
      getKey={({ id }) => id}
      renderRow={(slot) => <SlotRow makeupId={makeup.id} slot={slot} />}
      header={
        <>
          {targetClass && <BookingCard makeup={makeup} targetClass={targetClass} subject="makeup" />}
          <Section title={t(targetClass ? 'otherSlots' : 'slots')} description={t('useBy', { date })} />
        </>
      }
      empty={{
        icon: CalendarOff,
        title: t(targetClass ? 'noOtherSlot' : 'none'),
        message: noSlotReason && !targetClass ? t(noSlotReason, { date }) : undefined,
      }}
    />
  );
}

export function BookMakeupScreen(): ReactElement {
  const t = useMakeupsMessages();
  const { makeupId } = useScreenParams<'BookMakeup'>();
  const isAdmin = useAudience() === 'admin';
  const getMissedClassText = useMissedClassText();
  const makeupQuery = useApiQuery('getMakeup', { makeupId });
  const slotsQuery = useApiPagedQuery('listMakeupSlots', { makeupId });
  const makeup = getVisibleData(makeupQuery);
  const isOpen = makeup?.status === 'available' || makeup?.status === 'booked';
  return (
    <Screen
      title={t('title')}
      subtitle={makeup && `${makeup.childName}\n${getMissedClassText(makeup)}`}
      scrolls={false}
      actions={isAdmin && isOpen && <RevokeMenu makeupId={makeupId} />}
    >
      <QueryView query={makeupQuery}>{(data) => <SlotList makeup={data} query={slotsQuery} />}</QueryView>
    </Screen>
  );
}
