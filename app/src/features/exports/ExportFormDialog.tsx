import { TABLE_FORMATS, type ExportInput } from '@attendance/contract';
import type { ReactElement, ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { ChipsField } from '../../ui/form/ChoiceFields';
import { SubmitButton } from '../../ui/form/SubmitButton';
import type { SchemaForm } from '../../ui/form/useSchemaForm';
import { Dialog } from '../../ui/overlay/Dialog';
import { Text } from '../../ui/Text';
import { useExportsMessages } from './messages';
import type { ExportName } from './useExportForm';

export interface ExportDialogProps {
  name: ExportName;
  onClose: () => void;
}

/** Unlike a FormDialog, it closes without a question, because it holds only filters. */
export function ExportFormDialog<Values extends ExportInput>({
  name,
  form,
  onClose,
  children,
}: ExportDialogProps & { form: SchemaForm<Values>; children?: ReactNode }): ReactElement {
  const t = useExportsMessages();
  return (
    <Dialog title={t(name)} onClose={onClose} footer={<SubmitButton form={form} submitLabel={t('submit')} />}>
      <Text color="muted">{t(`${name}Hint`)}</Text>
      {children}
      <ChipsField
        form={form}
        name={'format' as Path<Values>}
        label={t('format')}
        options={TABLE_FORMATS.map((value) => ({ value, label: t(value) }))}
      />
    </Dialog>
  );
}
