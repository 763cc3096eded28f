import type { ReactElement } from 'react';

export function EmbeddedDocument({ url, title }: { url: string; title: string }): ReactElement {
  return <iframe src={url} title={title} style={{ flex: 1, width: '100%', minHeight: 480, border: 0 }} />;
}
