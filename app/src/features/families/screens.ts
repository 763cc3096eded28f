import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Families: undefined;
    FamilyDetail: { guardianId: string };
    Children: undefined;
    ChildProfile: { childId: string };
  }
}

export const familiesFeature: AppFeature = { screens: [] };
