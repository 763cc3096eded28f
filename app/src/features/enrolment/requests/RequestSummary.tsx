import type { EnrolmentRequest } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { formatPhone, joinLines, useFormatters } from '../../../i18n/useFormatters';
import { Button } from '../../../ui/Button';
import { ContactButtons } from '../../../ui/ContactButtons';
import { Stack } from '../../../ui/layout/Stack';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { useRequestsMessages } from './messages';
import { RequestBadges } from './RequestBadges';
import { useRequestTexts } from './useRequestTexts';

export function RequestSummary({ request }: { request: EnrolmentRequest }): ReactElement {
  const t = useRequestsMessages();
  const { formatDateTime } = useFormatters();
  const { groupText } = useRequestTexts(request);
  const [isConsentShown, setIsConsentShown] = useState(false);
  const { guardianName, email, phone, consentText } = request;
  return (
    <List>
      <ListRow
        title={groupText}
        subtitle={t(consentText ? 'sentByForm' : 'sentInApp', {
          dateTime: formatDateTime(request.createdAt),
        })}
        actions={
          consentText !== null && (
            <Button
              variant="plain"
              label={t('showConsent')}
              onPress={() => setIsConsentShown(!isConsentShown)}
            />
          )
        }
      >
        <RequestBadges request={request} />
      </ListRow>
      {isConsentShown && <ListRow title={t('showConsent')} subtitle={consentText} />}
      {guardianName !== null && (
        <ListRow
          title={guardianName}
          subtitle={joinLines(phone && formatPhone(phone), email)}
          actions={
            <Stack gap="none">
              <ContactButtons name={guardianName} phone={phone} />
              <ContactButtons name={guardianName} email={email} />
            </Stack>
          }
        />
      )}
    </List>
  );
}
