import { createContext, type ReactNode } from 'react';

/** What the navigation shell adds to every Screen. */
export interface ScreenChrome {
  roleSwitcher?: ReactNode;
  headerActions?: ReactNode;
  banners?: ReactNode;
  /** The screens that the navigation bar opens. They have no back button. */
  rootScreenNames: readonly string[];
  /** The screens inside the bottom tab navigator. */
  tabScreenNames: readonly string[];
}

export const ScreenChromeContext = createContext<ScreenChrome>({ rootScreenNames: [], tabScreenNames: [] });
