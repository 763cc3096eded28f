import type { ReactElement } from 'react';
import { Notice } from '../../../ui/Notice';
import { useDaysOffMessages } from './messages';

export function CancellationNotice({ classCount }: { classCount: number }): ReactElement | null {
  const t = useDaysOffMessages();
  return classCount > 0 ? (
    <Notice
      tone="warning"
      title={t('cancelledCount', { count: classCount })}
      message={t('notificationHint')}
    />
  ) : null;
}
