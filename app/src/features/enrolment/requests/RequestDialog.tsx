import { isOpenRequestStatus, type EnrolmentRequest, type EnrolmentTerms } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { UserFacingError } from '../../../i18n/useErrorText';
import { joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { CheckRow } from '../../../ui/controls/CheckRow';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';
import { Notice } from '../../../ui/Notice';
import { Dialog } from '../../../ui/overlay/Dialog';
import { showToast } from '../../../ui/overlay/overlayStore';
import { EnrolmentTermsDialog } from '../terms/EnrolmentTermsDialog';
import { DeleteRequestButton } from './DeleteRequestButton';
import { useRequestsMessages } from './messages';
import { RequestActions } from './RequestActions';
import { RequestSummary } from './RequestSummary';
import { useMatchOptions } from './useMatchOptions';
import { useRequestTexts } from './useRequestTexts';

interface RequestDialogProps {
  request: EnrolmentRequest;
  onClose: () => void;
}

function ApprovalDialog({ request, onClose }: RequestDialogProps): ReactElement {
  const t = useRequestsMessages();
  const write = useApiWrite();
  const { formatDate } = useFormatters();
  const { childText } = useRequestTexts(request);
  const matchOptions = useMatchOptions(request);
  const [matchValue, setMatchValue] = useState<string>();
  const match = matchOptions.find((option) => (matchValue ? option.value === matchValue : option.isDefault));
  const { childName, birthDate } = request;

  async function approveRequest(terms: EnrolmentTerms): Promise<void> {
    if (!match) {
      throw new UserFacingError(t('matchRequired'));
    }
    const { uninvitedCount } = await write('approveRequest', {
      requestId: request.id,
      ...match.link,
      ...terms,
    });
    showToast(t(uninvitedCount > 0 ? 'approvedUninvitedChild' : 'approvedChild', { name: childName }));
  }

  return (
    <EnrolmentTermsDialog
      title={childText}
      submitLabel={t('approve')}
      applicant={{ ...request, childId: request.childId ?? match?.link.childId ?? null }}
      aheadCount={request.aheadCount}
      freeCount={request.freeCount}
      otherActions={<RequestActions request={request} onDone={onClose} />}
      onSubmit={approveRequest}
      onClose={onClose}
    >
      <RequestSummary request={request} />
      {request.childMatches.length + request.guardianMatches.length > 0 && (
        <Section
          title={t(request.childMatches.length > 0 ? 'duplicateQuestion' : 'familyQuestion')}
          description={joinDetails(childName, birthDate && t('bornOn', { date: formatDate(birthDate) }))}
        >
          <List>
            {matchOptions.map(({ value, label, description }) => (
              <CheckRow
                key={value}
                role="radio"
                label={label}
                description={description}
                isChecked={value === match?.value}
                onChange={() => setMatchValue(value)}
              />
            ))}
          </List>
        </Section>
      )}
    </EnrolmentTermsDialog>
  );
}

/** Shows a request with the decisions that are possible for it. */
export function RequestDialog({ request, onClose }: RequestDialogProps): ReactElement {
  const t = useRequestsMessages();
  const { childText } = useRequestTexts(request);
  const isOpen = isOpenRequestStatus(request.status);
  if (isOpen && request.freeCount > 0) {
    return <ApprovalDialog request={request} onClose={onClose} />;
  }
  const deleteButton = request.childId === null && (
    <DeleteRequestButton requestId={request.id} onDeleted={onClose} />
  );
  return (
    <Dialog
      title={childText}
      onClose={onClose}
      footer={isOpen ? <RequestActions request={request} onDone={onClose} /> : deleteButton}
    >
      <RequestSummary request={request} />
      {isOpen && <Notice tone="warning" title={t('groupFull')} message={t('groupFullHint')} />}
    </Dialog>
  );
}
