import type { FileContent } from '@attendance/contract';

export function buildExportFile(baseName: string, now: Date, content: object): FileContent {
  const document = { exportedAt: now, amountUnit: 'grosz (0.01 PLN)', ...content };
  return {
    contentType: 'application/json',
    fileName: `${baseName}.json`,
    bytes: Buffer.from(JSON.stringify(document, null, 2)),
  };
}
