import { seriesEndInput } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { DateField } from '../../../ui/form/DateField';
import { FormDialog } from '../../../ui/form/FormDialog';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Notice } from '../../../ui/Notice';
import { useClashConfirmation } from '../useClashConfirmation';
import { useEditingMessages } from './messages';

interface SeriesEndDialogProps {
  seriesId: string;
  lastDate: string;
  onClose: () => void;
}

export function SeriesEndDialog({ seriesId, lastDate, onClose }: SeriesEndDialogProps): ReactElement {
  const t = useEditingMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const runWithClashConfirmation = useClashConfirmation();
  const form = useSchemaForm({
    schema: seriesEndInput,
    defaultValues: { lastDate },
    onSubmit: (values) =>
      runWithClashConfirmation(async (allowsClashes) => {
        await write('setSeriesEnd', { seriesId, ...values, allowsClashes });
        onClose();
      }),
  });
  return (
    <FormDialog title={t('setSeriesEnd')} form={form} onClose={onClose}>
      <DateField form={form} name="lastDate" label={common('lastDate')} hint={t('seriesEndHint')} />
      <Notice title={t('notificationHint')} />
    </FormDialog>
  );
}
