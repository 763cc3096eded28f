import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Link from 'lucide-react-native/icons/link';
import Repeat from 'lucide-react-native/icons/repeat';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useSectionLabel } from '../../navigation/sectionLabels';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { QueryView } from '../../ui/state/QueryView';
import { useTrialMessages } from '../trial/messages';
import { useSchoolsMessages } from './messages';
import { SchoolCard } from './SchoolCard';

const SECTIONS = [
  {
    title: 'moneySection',
    rows: [
      { title: 'billing', icon: Landmark, screen: 'BillingSettings' },
      { title: 'operators', icon: CreditCard, screen: 'OperatorSettings' },
    ],
  },
  {
    title: 'classesSection',
    rows: [
      { title: 'enrolmentLink', icon: Link, screen: 'EnrolmentLink' },
      { title: 'makeups', icon: Repeat, screen: 'MakeupSettings' },
      { title: 'daysOff', icon: CalendarOff, screen: 'DaysOff' },
      { title: 'newSeason', icon: CalendarPlus, screen: 'NewSeason' },
    ],
  },
  {
    title: 'schoolSection',
    rows: [
      { title: 'preview', icon: Eye, screen: 'GuardianPreview' },
      { title: 'auditLog', icon: ScrollText, screen: 'AuditLog' },
    ],
  },
] as const;

export function SettingsScreen(): ReactElement {
  const t = useSchoolsMessages();
  const getSectionLabel = useSectionLabel();
  const trialText = useTrialMessages();
  const { openScreen } = useScreenNavigation();
  const schoolQuery = useApiQuery('getSchool', {});
  const { data: trial } = useApiQuery('getTrialStatus', {});
  return (
    <Screen title={getSectionLabel('Settings')}>
      <QueryView query={schoolQuery}>{(school) => <SchoolCard school={school} />}</QueryView>
      <List>
        <ListRow
          icon={Hourglass}
          title={trialText('title')}
          subtitle={trial && trialText(trial.plan, { count: trial.daysLeft ?? 0 })}
          onPress={() => openScreen('Trial')}
        />
      </List>
      {SECTIONS.map((section) => (
        <Section key={section.title} title={t(section.title)}>
          <List>
            {section.rows.map(({ title, icon, screen }) => (
              <ListRow
                key={screen}
                icon={icon}
                title={t(title)}
                subtitle={t(`${title}Hint`)}
                onPress={() => openScreen(screen)}
              />
            ))}
          </List>
        </Section>
      ))}
    </Screen>
  );
}
