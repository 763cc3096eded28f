import type { ApprovalInput, EnrolmentRequest } from '@attendance/contract';
import { formatPhone, joinDetails, useFormatters } from '../../../i18n/useFormatters';
import type { Option } from '../../../ui/controls/option';
import { useRequestsMessages } from './messages';

interface MatchOption extends Option<string> {
  link: Partial<Pick<ApprovalInput, 'childId' | 'guardianId'>>;
  isDefault: boolean;
}

/** Lists whom approval can enrol. A likely duplicate has no default, so the admin must choose. */
export function useMatchOptions({ childMatches, guardianMatches, email }: EnrolmentRequest): MatchOption[] {
  const t = useRequestsMessages();
  const { formatDate } = useFormatters();
  const hasDefault = childMatches.length === 0;
  const childOptions = childMatches.map(({ id, name, birthDate, guardianName, isEnrolled }) => ({
    value: id,
    label: t('sameChild', { name }),
    description: joinDetails(
      birthDate && t('bornOn', { date: formatDate(birthDate) }),
      guardianName,
      isEnrolled && t('alreadyInGroup'),
      t('sameGuardians'),
    ),
    link: { childId: id },
    isDefault: false,
  }));
  const guardianOptions = guardianMatches.map((guardian) => ({
    value: guardian.id,
    label: t('sameFamily', { name: guardian.name }),
    description: joinDetails(
      guardian.email,
      guardian.phone && formatPhone(guardian.phone),
      guardian.hasLogin && t('hasLogin'),
    ),
    link: { guardianId: guardian.id },
    isDefault: hasDefault && guardian.isDefault,
  }));
  const newFamilyOption = {
    value: 'newFamily',
    label: t('newFamily'),
    description: email && t('newFamilyHint', { email }),
    link: {},
    isDefault: hasDefault,
  };
  const isKnownGuardian = guardianMatches.some((guardian) => guardian.isDefault);
  return [...childOptions, ...guardianOptions, ...(isKnownGuardian ? [] : [newFamilyOption])];
}
