import { MINUTE_MS, type LocalInstant, type Membership } from '@attendance/contract';
import { useEffect, useState } from 'react';
import { useServices } from '../services';
import { selectMembership, useSessionState } from './useSession';

const TICK_INTERVAL_MS = 15_000;

function getOffsetMinutes(now: Date, membership: Membership | undefined): number {
  if (!membership) {
    return -now.getTimezoneOffset();
  }
  const { minutes, nextTransitionAt, nextMinutes } = membership.utcOffset;
  return nextTransitionAt && now >= new Date(nextTransitionAt) ? nextMinutes : minutes;
}

/** The current time by the server's clock, with its date and time in the school's time zone. */
export function useSchoolTime(): LocalInstant {
  const { clock } = useServices();
  const membership = useSessionState(selectMembership);
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  const localText = new Date(now.getTime() + getOffsetMinutes(now, membership) * MINUTE_MS).toISOString();
  return { instant: now.toISOString(), date: localText.slice(0, 10), time: localText.slice(11, 16) };
}
