import { lazy, Suspense, type ReactElement } from 'react';
import { LoadingState } from '../state/QueryView';

const QrScanner = lazy(async () => ({ default: (await import('./QrScanner')).QrScanner }));

/** Loads the camera code on first use. */
export function LazyQrScanner({ onScan }: { onScan: (text: string) => void }): ReactElement {
  return (
    <Suspense fallback={<LoadingState />}>
      <QrScanner onScan={onScan} />
    </Suspense>
  );
}
