import { useAudience, useSessionState, type Audience } from '../session/useSession';
import type { SectionName } from './sectionLabels';

interface Sections {
  /** The bottom tabs of a phone. */
  tabs: SectionName[];
  /** Every section, in groups. A phone lists under More those that are not tabs. */
  sidebarGroups: SectionName[][];
}

const NO_SECTIONS: Sections = { tabs: [], sidebarGroups: [] };

const SECTIONS: Record<Audience, Sections> = {
  visitor: NO_SECTIONS,
  user: NO_SECTIONS,
  guardian: {
    tabs: ['Home', 'Schedule', 'Payments', 'News', 'More'],
    sidebarGroups: [
      ['Home', 'Schedule', 'Payments', 'News'],
      ['Children', 'Enrol'],
      ['IdCard', 'CalendarFeed', 'Profile'],
    ],
  },
  teacher: {
    tabs: ['Today', 'Week', 'TeacherGroups', 'News', 'More'],
    sidebarGroups: [
      ['Today', 'Week', 'TeacherGroups', 'News'],
      ['IdCard', 'CalendarFeed', 'Profile'],
    ],
  },
  admin: {
    tabs: ['Dashboard', 'Timetable', 'Families', 'Billing', 'More'],
    sidebarGroups: [
      ['Dashboard', 'Timetable', 'Groups', 'Families', 'Requests', 'Billing', 'Publish'],
      ['Locations', 'Members', 'JoinCodes', 'ScanId'],
      ['Exports', 'Settings', 'Profile'],
    ],
  },
};

// In a preview, the profile would be the admin's own.
const PREVIEW_SECTIONS: Sections = {
  tabs: SECTIONS.guardian.tabs,
  sidebarGroups: SECTIONS.guardian.sidebarGroups.map((group) =>
    group.filter((section) => section !== 'Profile'),
  ),
};

export function useSections(): Sections {
  const audience = useAudience();
  const isPreview = useSessionState((state) => state.preview !== null);
  return isPreview ? PREVIEW_SECTIONS : SECTIONS[audience];
}
