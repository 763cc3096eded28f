import type { ReactElement } from 'react';
import { SECTION_ICONS, useSectionLabel } from '../../../navigation/sectionLabels';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { HeaderButton } from '../../../ui/screen/HeaderButton';

export function CalendarFeedButton(): ReactElement {
  const getSectionLabel = useSectionLabel();
  const { openScreen } = useScreenNavigation();
  return (
    <HeaderButton
      icon={SECTION_ICONS.CalendarFeed}
      label={getSectionLabel('CalendarFeed')}
      onPress={() => openScreen('CalendarFeed')}
    />
  );
}
