import type { FamilyImportPreview, FamilyImportTotals } from '@attendance/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileUp from 'lucide-react-native/icons/file-up';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { useInviteAllGuardians } from '../families/guardians/useInviteGuardians';
import { useImportsMessages } from './messages';
import { ProblemSections } from './problems/ProblemSections';
import { TotalsPanel } from './TotalsPanel';

interface ResultStepProps {
  totals: FamilyImportTotals;
  preview: FamilyImportPreview;
  onChooseFile: () => Promise<void>;
}

export function ResultStep({ totals, preview, onChooseFile }: ResultStepProps): ReactElement {
  const t = useImportsMessages();
  const { openScreen, replaceScreen } = useScreenNavigation();
  const inviteAllGuardians = useInviteAllGuardians();
  return (
    <Screen
      title={t('title')}
      footer={<Button variant="filled" label={t('openFamilies')} onPress={() => replaceScreen('Families')} />}
    >
      <TotalsPanel title={t('imported')} totals={totals} />
      <Section title={t('nextSteps')}>
        <List>
          {totals.groupCount > 0 && (
            <ListRow
              icon={CalendarPlus}
              title={t('setUpGroups')}
              subtitle={t('setUpGroupsHint')}
              onPress={() => openScreen('Groups')}
            />
          )}
          {totals.guardianWithEmailCount > 0 && (
            <ListRow
              icon={MailPlus}
              title={t('invite')}
              subtitle={t('inviteHint', {
                emailCount: totals.guardianWithEmailCount,
                totalCount: totals.guardianCount,
              })}
              onPress={inviteAllGuardians}
            />
          )}
          <ListRow icon={FileUp} title={t('importAnother')} onPress={onChooseFile} />
        </List>
      </Section>
      <ProblemSections preview={preview} />
    </Screen>
  );
}
