import { ROLES } from '@attendance/contract';
import type { AppFeature } from '../../navigation/screenDefinition';
import { EditPostScreen, NewPostScreen } from './form/PostFormScreens';
import { NewsScreen } from './NewsScreen';
import { PostDetailScreen } from './PostDetailScreen';
import { PostFileScreen } from './PostFileScreen';
import { PublishScreen } from './PublishScreen';
import { NonRespondentsScreen } from './surveys/NonRespondentsScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    News: undefined;
    PostDetail: { postId: string };
    PostFile: { postId: string };
    Publish: undefined;
    NewPost: { type?: string } | undefined;
    EditPost: { postId: string };
    NonRespondents: { postId: string };
  }
}

export const postsFeature: AppFeature = {
  screens: [
    { name: 'News', path: 'news', audiences: ['guardian', 'teacher'], getComponent: () => NewsScreen },
    { name: 'PostDetail', path: 'posts/:postId', audiences: ROLES, getComponent: () => PostDetailScreen },
    { name: 'PostFile', path: 'posts/:postId/file', audiences: ROLES, getComponent: () => PostFileScreen },
    { name: 'Publish', path: 'publish', audiences: ['admin'], getComponent: () => PublishScreen },
    { name: 'NewPost', path: 'publish/new', audiences: ['admin'], getComponent: () => NewPostScreen },
    {
      name: 'EditPost',
      path: 'posts/:postId/edit',
      audiences: ['admin'],
      getComponent: () => EditPostScreen,
    },
    {
      name: 'NonRespondents',
      path: 'posts/:postId/unanswered',
      audiences: ['admin'],
      getComponent: () => NonRespondentsScreen,
    },
  ],
};
