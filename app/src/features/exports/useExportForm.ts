import type { ApiArgs, ExportInput, exportsRoutes, Shape } from '@attendance/contract';
import type { DefaultValues } from 'react-hook-form';
import { useApiWrite } from '../../api/useApiWrite';
import { useLanguage } from '../../i18n/defineMessages';
import { useServices } from '../../services';
import { useSchemaForm, type SchemaForm } from '../../ui/form/useSchemaForm';

export type ExportName = keyof typeof exportsRoutes;

interface ExportFormOptions<Values> {
  name: ExportName;
  schema: Shape<Values>;
  defaultValues?: Partial<NoInfer<Values>>;
  onClose: () => void;
}

/** A form whose submission saves the exported file on the device. */
export function useExportForm<Values extends ExportInput>({
  name,
  schema,
  defaultValues,
  onClose,
}: ExportFormOptions<Values>): SchemaForm<Values> {
  const { platform } = useServices();
  const write = useApiWrite();
  const language = useLanguage();
  return useSchemaForm({
    schema,
    defaultValues: { format: 'xlsx', language, ...defaultValues } as DefaultValues<Values>,
    onSubmit: async (values: ApiArgs<ExportName>) => {
      await platform.files.saveFile(await write(name, values));
      onClose();
    },
  });
}
