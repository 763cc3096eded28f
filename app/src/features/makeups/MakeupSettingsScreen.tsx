import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useApiWrite } from '../../api/useApiWrite';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { SwitchRow } from '../../ui/controls/SwitchRow';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { QueryView } from '../../ui/state/QueryView';
import { useMakeupsMessages } from './messages';

export function MakeupSettingsScreen(): ReactElement {
  const t = useMakeupsMessages();
  const { openScreen } = useScreenNavigation();
  const write = useApiWrite();
  const query = useApiQuery('getMakeupSettings', {});
  return (
    <Screen title={t('settingsTitle')}>
      <QueryView query={query}>
        {(settings) => (
          <List>
            <SwitchRow
              label={t('freedSeats')}
              description={t('freedSeatsHint')}
              isOn={settings.areFreedSeatsBookable}
              onChange={(areFreedSeatsBookable) => write('updateMakeupSettings', { areFreedSeatsBookable })}
            />
          </List>
        )}
      </QueryView>
      <Section title={t('rules')}>
        <List>
          <ListRow icon={Clock} title={t('noticeRule')} subtitle={t('noticeRuleHint')} />
          <ListRow icon={Tag} title={t('slotRule')} subtitle={t('slotRuleHint')} />
          <ListRow
            icon={Hourglass}
            title={t('windowRule')}
            subtitle={t('windowRuleHint')}
            onPress={() => openScreen('Groups')}
          />
        </List>
      </Section>
    </Screen>
  );
}
