import { SETUP_STEP_COUNT, type Dashboard } from '@attendance/contract';
import Baby from 'lucide-react-native/icons/baby';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { useMembership } from '../../../session/useSession';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { useInviteAllGuardians } from '../../families/guardians/useInviteGuardians';
import { useDashboardMessages } from './messages';

/** Guides a new school. It disappears once the school is set up and has invited its first families. */
export function NextStepsSection({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const t = useDashboardMessages();
  const { openScreen } = useScreenNavigation();
  const inviteAllGuardians = useInviteAllGuardians();
  const { setupStep, isTrialExpired } = useMembership();
  const { hasChildren, hasInvitedGuardians } = dashboard;
  const isSetUp = setupStep >= SETUP_STEP_COUNT;
  if (isTrialExpired || (isSetUp && hasChildren && hasInvitedGuardians)) {
    return null;
  }
  return (
    <Section title={t('nextSteps')}>
      <List>
        {!isSetUp && (
          <ListRow
            icon={ListChecks}
            title={t('finishSetup')}
            subtitle={t('finishSetupHint')}
            onPress={() => openScreen('SetupWizard')}
          />
        )}
        {!hasChildren && (
          <ListRow
            icon={FileUp}
            title={t('importFamilies')}
            subtitle={t('importFamiliesHint')}
            onPress={() => openScreen('FamilyImport')}
          />
        )}
        {!hasChildren && (
          <ListRow
            icon={Baby}
            title={t('addFirstChild')}
            subtitle={t('addFirstChildHint')}
            onPress={() => openScreen('AddChild')}
          />
        )}
        {hasChildren && !hasInvitedGuardians && (
          <ListRow
            icon={MailPlus}
            title={t('inviteGuardians')}
            subtitle={t('inviteGuardiansHint')}
            onPress={inviteAllGuardians}
          />
        )}
        <ListRow
          icon={Link}
          title={t('shareLink')}
          subtitle={t('shareLinkHint')}
          onPress={() => openScreen('EnrolmentLink')}
        />
      </List>
    </Section>
  );
}
