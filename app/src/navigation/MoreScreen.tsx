import type { ReactElement } from 'react';
import { List } from '../ui/list/List';
import { ListRow } from '../ui/list/ListRow';
import { Screen } from '../ui/screen/Screen';
import { SECTION_ICONS, useSectionLabel } from './sectionLabels';
import { useSections } from './sections';
import { useScreenNavigation } from './useScreenNavigation';

export function MoreScreen(): ReactElement {
  const getLabel = useSectionLabel();
  const { tabs, sidebarGroups } = useSections();
  const { openScreen } = useScreenNavigation();
  const groups = sidebarGroups
    .map((sections) => sections.filter((section) => !tabs.includes(section)))
    .filter((sections) => sections.length > 0);
  return (
    <Screen title={getLabel('More')}>
      {groups.map((sections) => (
        <List key={sections[0]}>
          {sections.map((section) => (
            <ListRow
              key={section}
              icon={SECTION_ICONS[section]}
              title={getLabel(section)}
              onPress={() => openScreen(section)}
            />
          ))}
        </List>
      ))}
    </Screen>
  );
}
