import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    StatementImport: undefined;
  }
}

export const bankStatementsFeature: AppFeature = { screens: [] };
