import type { Makeup, NoSlotReason } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiPagedQuery } from '../../api/useApiQuery';
import { useFormatters } from '../../i18n/useFormatters';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/state/QueryView';
import { BookingCard } from './BookingCard';
import { useMakeupsMessages } from './messages';
import { SlotRow } from './SlotRow';

const INLINE_SLOT_COUNT = 4;

interface NoMakeupNoticeProps {
  makeup: Makeup;
  reason: NoSlotReason | 'expired' | 'cancelled';
}

function NoMakeupNotice({ makeup, reason }: NoMakeupNoticeProps): ReactElement {
  const t = useMakeupsMessages();
  const { formatDate } = useFormatters();
  return (
    <Notice
      tone="neutral"
      title={t('none')}
      message={t(reason, { date: formatDate(makeup.lastDate, 'short') })}
    />
  );
}

function NearestSlots({ makeup }: { makeup: Makeup }): ReactElement {
  const t = useMakeupsMessages();
  const { formatDate } = useFormatters();
  const { openScreen } = useScreenNavigation();
  const makeupId = makeup.id;
  const query = useApiPagedQuery('listMakeupSlots', { makeupId });
  if (query.data?.noSlotReason) {
    return <NoMakeupNotice makeup={makeup} reason={query.data.noSlotReason} />;
  }
  return (
    <QueryView query={query}>
      {({ items }) => (
        <Section title={t('slots')} description={t('useBy', { date: formatDate(makeup.lastDate, 'short') })}>
          <List>
            {items.slice(0, INLINE_SLOT_COUNT).map((slot) => (
              <SlotRow key={slot.id} makeupId={makeupId} slot={slot} />
            ))}
          </List>
          {items.length > INLINE_SLOT_COUNT && (
            <Button
              variant="plain"
              label={t('allSlots')}
              onPress={() => openScreen('BookMakeup', { makeupId })}
            />
          )}
        </Section>
      )}
    </QueryView>
  );
}

/** A make-up in any state: its nearest slots, its booking, or why it cannot be used. */
export function MakeupPanel({ makeup }: { makeup: Makeup }): ReactElement {
  const { status, targetClass } = makeup;
  if (targetClass) {
    return <BookingCard makeup={makeup} targetClass={targetClass} subject="missedClass" />;
  }
  if (status === 'expired' || status === 'cancelled') {
    return <NoMakeupNotice makeup={makeup} reason={status} />;
  }
  return <NearestSlots makeup={makeup} />;
}
