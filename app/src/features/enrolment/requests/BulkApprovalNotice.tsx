import type { BulkApproval } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { Notice } from '../../../ui/Notice';
import { useRequestsMessages } from './messages';

interface BulkApprovalNoticeProps {
  approval: BulkApproval;
  onClose: () => void;
}

export function BulkApprovalNotice({ approval, onClose }: BulkApprovalNoticeProps): ReactElement {
  const t = useRequestsMessages();
  const common = useCommonMessages();
  const { approvedCount, refusedCount, duplicateCount, uninvitedCount } = approval;
  const warningLines = [
    refusedCount > 0 && t('refusedCount', { count: refusedCount }),
    duplicateCount > 0 && t('duplicateCount', { count: duplicateCount }),
    uninvitedCount > 0 && t('uninvitedCount', { count: uninvitedCount }),
  ].filter(Boolean);
  return (
    <Notice
      tone={warningLines.length > 0 ? 'warning' : 'positive'}
      title={t('approvedCount', { count: approvedCount })}
      message={warningLines.join('\n')}
      action={{ label: common('close'), onPress: onClose }}
    />
  );
}
