import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    AuditLog: undefined;
  }
}

export const auditFeature: AppFeature = { screens: [] };
