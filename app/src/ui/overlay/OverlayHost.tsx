import { useEffect, useId, type ReactElement } from 'react';
import { useCommonMessages } from '../../i18n/commonMessages';
import { Button } from '../Button';
import { Columns } from '../layout/Columns';
import { Text } from '../Text';
import { useOverlayStore, type ConfirmationOptions } from './overlayStore';
import { Sheet } from './Sheet';
import { Toast } from './Toast';

type ConfirmationProps = ConfirmationOptions & { resolve: (isConfirmed: boolean) => void };

function Confirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  resolve,
}: ConfirmationProps): ReactElement {
  const common = useCommonMessages();
  return (
    <Sheet
      title={title}
      onClose={() => resolve(false)}
      footer={
        <Columns minColumnWidth={150} gap="sm">
          <Button label={cancelLabel ?? common('cancel')} onPress={() => resolve(false)} />
          <Button
            variant={isDestructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            onPress={() => resolve(true)}
          />
        </Columns>
      }
    >
      {message ? <Text>{message}</Text> : null}
    </Sheet>
  );
}

/** Renders toasts and confirmations. Each Dialog has one, so that they appear above it. */
export function OverlayHost(): ReactElement | null {
  const hostId = useId();
  const { hostIds, toast, confirmation } = useOverlayStore();

  useEffect(() => {
    useOverlayStore.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () =>
      useOverlayStore.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  if (hostIds.at(-1) !== hostId) {
    return null;
  }
  return (
    <>
      {toast && <Toast content={toast} />}
      {confirmation && <Confirmation {...confirmation} />}
    </>
  );
}
