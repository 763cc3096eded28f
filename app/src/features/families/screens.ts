import type { AppFeature } from '../../navigation/screenDefinition';
import { AddChildScreen } from './children/AddChildScreen';
import { ChildProfileScreen } from './children/ChildProfileScreen';
import { ChildrenScreen } from './children/ChildrenScreen';
import { FamiliesScreen } from './guardians/FamiliesScreen';
import { FamilyDetailScreen } from './guardians/FamilyDetailScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    /** `guardianId` selects the family shown beside the list on a wide screen. */
    Families: { guardianId?: string } | undefined;
    FamilyDetail: { guardianId: string };
    AddChild: { guardianId?: string; groupId?: string } | undefined;
    Children: undefined;
    ChildProfile: { childId: string };
  }
}

export const familiesFeature: AppFeature = {
  screens: [
    { name: 'Families', path: 'families', audiences: ['admin'], getComponent: () => FamiliesScreen },
    {
      name: 'FamilyDetail',
      path: 'families/:guardianId',
      audiences: ['admin'],
      getComponent: () => FamilyDetailScreen,
    },
    { name: 'AddChild', path: 'children/new', audiences: ['admin'], getComponent: () => AddChildScreen },
    { name: 'Children', path: 'children', audiences: ['guardian'], getComponent: () => ChildrenScreen },
    {
      name: 'ChildProfile',
      path: 'children/:childId',
      audiences: ['guardian', 'admin'],
      getComponent: () => ChildProfileScreen,
    },
  ],
};
