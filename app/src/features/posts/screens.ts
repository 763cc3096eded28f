import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    News: undefined;
    PostDetail: { postId: string };
    Publish: undefined;
  }
}

export const postsFeature: AppFeature = { screens: [] };
