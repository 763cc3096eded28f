import type { ImportedChild } from '@attendance/contract';
import type { ReactElement } from 'react';
import { formatPhone, joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { Badge } from '../../../ui/Badge';
import { ListRow } from '../../../ui/list/ListRow';
import { usePreviewMessages } from './messages';

export function ImportedChildRow({ child }: { child: ImportedChild }): ReactElement {
  const t = usePreviewMessages();
  const { formatAmount, formatDate } = useFormatters();
  const guardianLines = child.guardians.map(({ name, email, phone }) =>
    joinDetails(name, email, phone && formatPhone(phone)),
  );
  const enrolmentLabels = child.enrolments.map(({ groupName, discountPercent, discountAmount }) =>
    joinDetails(
      groupName,
      discountPercent !== null && `−${discountPercent}%`,
      discountAmount !== null && formatAmount(-discountAmount),
    ),
  );
  return (
    <ListRow
      title={joinDetails(child.name, child.birthDate && formatDate(child.birthDate))}
      subtitle={guardianLines.join('\n')}
    >
      {enrolmentLabels.map((label, index) => (
        <Badge key={index} label={label} />
      ))}
      {child.debt > 0 && <Badge tone="negative" label={t('debt', { amount: formatAmount(child.debt) })} />}
      {child.credit > 0 && (
        <Badge tone="positive" label={t('credit', { amount: formatAmount(child.credit) })} />
      )}
    </ListRow>
  );
}
