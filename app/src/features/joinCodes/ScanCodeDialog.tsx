import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/overlay/Dialog';
import { LazyQrScanner } from '../../ui/qr/LazyQrScanner';
import { useJoinMessages } from './joinMessages';

interface ScanCodeDialogProps {
  onScan: (text: string) => void;
  onClose: () => void;
}

export function ScanCodeDialog({ onScan, onClose }: ScanCodeDialogProps): ReactElement {
  const t = useJoinMessages();
  return (
    <Dialog title={t('scan')} onClose={onClose}>
      <LazyQrScanner onScan={onScan} />
      <Button variant="plain" label={t('typeCode')} onPress={onClose} />
    </Dialog>
  );
}
