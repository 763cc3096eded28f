import { locationInput, type SchoolLocation } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { useLocationsMessages } from './messages';

interface LocationDialogProps {
  location?: SchoolLocation;
  onClose: () => void;
}

export function LocationDialog({ location, onClose }: LocationDialogProps): ReactElement {
  const t = useLocationsMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const form = useSchemaForm({
    schema: locationInput,
    defaultValues: location,
    onSubmit: async (values) => {
      await (location
        ? write('updateLocation', { locationId: location.id, ...values })
        : write('createLocation', values));
      onClose();
    },
  });
  return (
    <FormDialog title={t(location ? 'editLocation' : 'addLocation')} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={common('name')} />
      <TextField form={form} name="address" label={t('address')} />
    </FormDialog>
  );
}
