import type { ComponentType } from 'react';
import type { Audience } from '../session/useSession';

/** Maps each screen's name to its parameters, which are strings. Features add to it in screens.ts. */
export interface ScreenParams {
  More: undefined;
}

export type ScreenName = keyof ScreenParams;

export interface ScreenDefinition {
  name: ScreenName;
  /** The URL path, such as 'groups/:groupId'. Other parameters go in the query string. */
  path: string;
  audiences: readonly Audience[];
  getComponent: () => ComponentType;
}

/** What a feature adds to the app. */
export interface AppFeature {
  screens: ScreenDefinition[];
  /** Shown in a member's header, beside the role switcher. */
  HeaderAction?: ComponentType;
  /** Shown to a member under the header of every screen. */
  Banner?: ComponentType;
  /** Mounted once above a member's screens, for background work such as a socket. */
  Background?: ComponentType;
}
