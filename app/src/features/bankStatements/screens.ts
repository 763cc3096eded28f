import type { AppFeature } from '../../navigation/screenDefinition';
import { StatementImportScreen } from './import/StatementImportScreen';
import { TransfersScreen } from './transfers/TransfersScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    StatementImport: undefined;
    Transfers: { view?: string } | undefined;
  }
}

export const bankStatementsFeature: AppFeature = {
  screens: [
    {
      name: 'StatementImport',
      path: 'billing/import',
      audiences: ['admin'],
      getComponent: () => StatementImportScreen,
    },
    {
      name: 'Transfers',
      path: 'billing/transfers',
      audiences: ['admin'],
      getComponent: () => TransfersScreen,
    },
  ],
};
