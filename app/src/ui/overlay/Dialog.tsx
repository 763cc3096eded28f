import type { ReactElement } from 'react';
import { OverlayHost } from './OverlayHost';
import { Sheet, type SheetProps } from './Sheet';

/** A modal dialog. It is open for as long as it is mounted. */
export function Dialog(props: SheetProps): ReactElement {
  return <Sheet {...props} overlay={<OverlayHost />} />;
}
