import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useApiQuery, usePrefetchApiQuery } from '../../../api/useApiQuery';
import { useApiWrite } from '../../../api/useApiWrite';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { Notice } from '../../../ui/Notice';
import { QueryView } from '../../../ui/state/QueryView';
import { FamilyBalanceCard } from '../../billing/FamilyBalanceCard';
import { FamilyDataSection } from '../../privacy/FamilyDataSection';
import { usePrivacyMessages } from '../../privacy/messages';
import { ChildRow } from '../children/ChildRow';
import { useFamiliesMessages } from '../messages';
import { GuardianCard } from './GuardianCard';
import { GuardianRow } from './GuardianRow';
import { useGuardiansMessages } from './messages';

export function FamilyDetail({ guardianId }: { guardianId: string }): ReactElement {
  const t = useGuardiansMessages();
  const familiesText = useFamiliesMessages();
  const privacyText = usePrivacyMessages();
  const write = useApiWrite();
  const { openScreen } = useScreenNavigation();
  const query = useApiQuery('getFamily', { guardianId });
  usePrefetchApiQuery('getGuardianBilling', { guardianId });
  const restoreAction = {
    label: familiesText('restore'),
    onPress: () => write('restoreFamily', { guardianId }),
  };
  return (
    <QueryView query={query}>
      {(family) => (
        <>
          {family.isAnonymised && <Notice tone="neutral" title={privacyText('anonymised')} />}
          {family.isArchived && !family.isAnonymised && (
            <Notice tone="neutral" icon={Archive} title={t('archivedFamilyNotice')} action={restoreAction} />
          )}
          <GuardianCard family={family} />
          <Section title={familiesText('children')}>
            <List>
              {family.children.map((child) => (
                <ChildRow key={child.id} child={child} />
              ))}
              {!family.isArchived && (
                <ListRow
                  icon={Plus}
                  title={familiesText('addChild')}
                  onPress={() => openScreen('AddChild', { guardianId })}
                />
              )}
            </List>
          </Section>
          <FamilyBalanceCard guardianId={guardianId} />
          {family.otherGuardians.length > 0 && (
            <Section title={t('otherGuardians')}>
              <List>
                {family.otherGuardians.map((guardian) => (
                  <GuardianRow key={guardian.id} guardian={guardian} />
                ))}
              </List>
            </Section>
          )}
          {!family.isAnonymised && <FamilyDataSection key={guardianId} guardianId={guardianId} />}
        </>
      )}
    </QueryView>
  );
}
