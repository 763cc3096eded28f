import type { SchoolName } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { setPendingPath } from '../../navigation/pendingPath';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useServices } from '../../services';
import { useAccount, useCaller } from '../../session/useSession';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout/Stack';
import { Notice } from '../../ui/Notice';
import { DeleteSchoolDialog } from './DeleteSchoolDialog';
import { usePrivacyMessages } from './messages';

export function SoleAdminOptions({ school }: { school: SchoolName }): ReactElement {
  const t = usePrivacyMessages();
  const { session } = useServices();
  const { openScreen } = useScreenNavigation();
  const { memberships } = useAccount();
  const { membershipId } = useCaller();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openMembers(): void {
    const adminMembership = memberships.find(
      ({ schoolId, role }) => schoolId === school.id && role === 'admin',
    );
    if (adminMembership && adminMembership.id !== membershipId) {
      setPendingPath('/users');
      session.selectMembership(adminMembership.id);
    } else {
      openScreen('Members');
    }
  }

  return (
    <Stack gap="sm">
      <Notice
        tone="warning"
        title={t('soleAdminTitle', { name: school.name })}
        message={t('soleAdminMessage')}
      />
      <Button label={t('chooseAdmin')} onPress={openMembers} />
      <Button variant="destructive" label={t('deleteSchool')} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <DeleteSchoolDialog school={school} onClose={() => setIsDialogOpen(false)} />}
    </Stack>
  );
}
