import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryView } from '../state/QueryView';

/** Loads the camera code on first use. With Suspense, React would keep the spinner for at least 300 ms. */
export function LazyQrScanner({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const query = useQuery({
    queryKey: ['qrScannerModule'],
    queryFn: () => import('./QrScanner'),
    staleTime: 'static',
    networkMode: 'always',
  });
  return <QueryView query={query}>{({ QrScanner }) => <QrScanner onScan={onScan} />}</QueryView>;
}
