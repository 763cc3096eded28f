import { exportInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { ExportFormDialog, type ExportDialogProps } from './ExportFormDialog';
import { useExportForm } from './useExportForm';

/** For an export of today's state, which takes no filter. */
export function SnapshotExportDialog(props: ExportDialogProps): ReactElement {
  const form = useExportForm({ ...props, schema: exportInput });
  return <ExportFormDialog {...props} form={form} />;
}
