import type { AppFeature } from '../../navigation/screenDefinition';
import { GroupDetailScreen } from './GroupDetailScreen';
import { GroupsScreen } from './GroupsScreen';
import { ParticipantsScreen } from './ParticipantsScreen';
import { TeacherGroupsScreen } from './TeacherGroupsScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Groups: undefined;
    GroupDetail: { groupId: string };
    TeacherGroups: undefined;
    Participants: { groupId: string };
  }
}

export const groupsFeature: AppFeature = {
  screens: [
    { name: 'Groups', path: 'groups', audiences: ['admin'], getComponent: () => GroupsScreen },
    {
      name: 'GroupDetail',
      path: 'groups/:groupId',
      audiences: ['admin'],
      getComponent: () => GroupDetailScreen,
    },
    {
      name: 'TeacherGroups',
      path: 'groups',
      audiences: ['teacher'],
      getComponent: () => TeacherGroupsScreen,
    },
    {
      name: 'Participants',
      path: 'groups/:groupId/participants',
      audiences: ['teacher', 'admin'],
      getComponent: () => ParticipantsScreen,
    },
  ],
};
