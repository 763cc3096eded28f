import { defineMessages } from '../../i18n/defineMessages';
import { setPendingPath } from '../../navigation/pendingPath';
import { useUnsentMarkCount } from '../../offline/useAttendanceQueue';
import { useServices } from '../../services';
import { requestConfirmation } from '../../ui/overlay/overlayStore';

const useMessages = defineMessages('signOut', {
  title: {
    en: {
      one: '{{count}} attendance mark is not sent yet',
      other: '{{count}} attendance marks are not sent yet',
    },
    pl: {
      one: '{{count}} wpis obecności czeka na wysłanie',
      few: '{{count}} wpisy obecności czekają na wysłanie',
      many: '{{count}} wpisów obecności czeka na wysłanie',
    },
  },
  message: {
    en: 'If you sign out now, the school will not get this attendance until you sign in again on this device.',
    pl: 'Jeśli wylogujesz się teraz, szkoła dostanie te dane dopiero po Twoim ponownym zalogowaniu na tym urządzeniu.',
  },
  confirm: { en: 'Sign out anyway', pl: 'Wyloguj mimo to' },
});

/** Returns a function that signs out, after a warning if attendance is unsent, and opens `nextPath`. */
export function useSignOut(nextPath: string | null = null): () => Promise<void> {
  const t = useMessages();
  const { session } = useServices();
  const unsentMarkCount = useUnsentMarkCount();
  return async () => {
    const isConfirmed =
      unsentMarkCount === 0 ||
      (await requestConfirmation({
        title: t('title', { count: unsentMarkCount }),
        message: t('message'),
        confirmLabel: t('confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      setPendingPath(nextPath);
      await session.signOut();
    }
  };
}
