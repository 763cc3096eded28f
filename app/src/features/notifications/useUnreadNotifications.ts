import type { ApiResult } from '@attendance/contract';
import { useApiQuery } from '../../api/useApiQuery';
import { useLanguage } from '../../i18n/defineMessages';

export function useUnreadNotifications(): ApiResult<'getUnreadNotifications'> {
  const query = useApiQuery('getUnreadNotifications', { language: useLanguage() }, { isPersisted: true });
  return query.data ?? { count: 0, classChanges: [] };
}
