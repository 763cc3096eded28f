import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../ui/state/EmptyState';
import { useOpenGroupsMessages } from './messages';

export function EnrolmentClosedState(): ReactElement {
  const t = useOpenGroupsMessages();
  return <EmptyState icon={CalendarOff} title={t('closedTitle')} message={t('closedMessage')} />;
}
