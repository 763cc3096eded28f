import type { AppFeature } from '../../navigation/screenDefinition';
import { EnrolmentLinkScreen } from './EnrolmentLinkScreen';
import { EnrolScreen } from './EnrolScreen';
import { RequestsScreen } from './requests/RequestsScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Enrol: { childId?: string; groupId?: string } | undefined;
    Requests: { groupId?: string; filter?: string } | undefined;
    EnrolmentLink: undefined;
  }
}

export const enrolmentFeature: AppFeature = {
  screens: [
    { name: 'Enrol', path: 'enrol', audiences: ['guardian'], getComponent: () => EnrolScreen },
    { name: 'Requests', path: 'requests', audiences: ['admin'], getComponent: () => RequestsScreen },
    {
      name: 'EnrolmentLink',
      path: 'enrolment-link',
      audiences: ['admin'],
      getComponent: () => EnrolmentLinkScreen,
    },
  ],
};
