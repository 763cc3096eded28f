import type { ReactElement } from 'react';
import { SECTION_ICONS, useSectionLabel } from '../../../navigation/sectionLabels';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { IconButton } from '../../../ui/Button';

export function CalendarFeedButton(): ReactElement {
  const getSectionLabel = useSectionLabel();
  const { openScreen } = useScreenNavigation();
  return (
    <IconButton
      icon={SECTION_ICONS.CalendarFeed}
      label={getSectionLabel('CalendarFeed')}
      onPress={() => openScreen('CalendarFeed')}
    />
  );
}
