import type { AppFeature } from '../../navigation/screenDefinition';
import { AuditLogScreen } from './AuditLogScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    AuditLog: undefined;
  }
}

export const auditFeature: AppFeature = {
  screens: [
    {
      name: 'AuditLog',
      path: 'settings/audit-log',
      audiences: ['admin'],
      getComponent: () => AuditLogScreen,
    },
  ],
};
