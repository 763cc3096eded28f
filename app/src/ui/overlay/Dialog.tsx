import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { OverlayHost } from './OverlayHost';
import { Sheet, type SheetProps } from './Sheet';

/** A modal dialog. It is open for as long as it is mounted. */
export function Dialog(props: SheetProps): ReactElement | null {
  // A link or a tapped notification can open another screen over the dialog's own.
  const isScreenFocused = useIsFocused();
  return isScreenFocused ? <Sheet {...props} overlay={<OverlayHost />} /> : null;
}
