import type { AttendanceStatus } from '@attendance/contract';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';
import { STATUS_APPEARANCES, useStatusMessages } from './attendanceStatus';

export function StatusBadge({ status }: { status: AttendanceStatus | 'reported' }): ReactElement {
  const t = useStatusMessages();
  return <Badge {...STATUS_APPEARANCES[status === 'reported' ? 'excused' : status]} label={t(status)} />;
}
