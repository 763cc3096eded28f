import type { PostEditInput } from '@attendance/contract';
import { useWatch } from 'react-hook-form';
import { useApiQuery } from '../../../api/useApiQuery';
import type { SchemaForm } from '../../../ui/form/useSchemaForm';
import { usePostFormMessages } from './messages';

export interface AudienceSummary {
  /** Such as "24 guardians and 1 teacher". The Polish text is in the genitive. */
  recipients: string;
  /** Describes the guardians whom the app cannot reach. */
  caveats: string;
}

/** Returns undefined while the size is loading or no group is selected. */
export function useAudienceSummary({ control }: SchemaForm<PostEditInput>): AudienceSummary | undefined {
  const t = usePostFormMessages();
  const [audience, groupIds] = useWatch({ control, name: ['audience', 'groupIds'] });
  const { data: size } = useApiQuery(
    'getAudienceSize',
    { audience, groupIds: groupIds.join(',') },
    { isEnabled: audience === 'all' || groupIds.length > 0 },
  );
  if (!size) {
    return undefined;
  }
  const caveats = [
    size.mailOnlyCount > 0 && t('mailOnly', size),
    size.unreachableCount > 0 && t('unreachable', size),
  ];
  return {
    recipients: t('recipients', {
      guardians: t('guardianCount', { count: size.guardianCount }),
      teachers: t('teacherCount', { count: size.teacherCount }),
    }),
    caveats: caveats.filter(Boolean).join(' '),
  };
}
