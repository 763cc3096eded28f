import { useRef, useState } from 'react';
import { showErrorToast } from './overlay/overlayStore';

export type PressHandler = () => unknown;

interface AsyncAction {
  isPending: boolean;
  run: () => void;
}

/** Ignores presses while the promise that `handler` returned is pending, and shows its rejection. */
export function useAsyncAction(handler: PressHandler): AsyncAction {
  const [isPending, setIsPending] = useState(false);
  const isRunning = useRef(false);

  function run(): void {
    if (isRunning.current) {
      return;
    }
    const result = handler();
    if (result instanceof Promise) {
      isRunning.current = true;
      setIsPending(true);
      void result.catch(showErrorToast).finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
    }
  }

  return { isPending, run };
}
