import { locationInput, roomInput } from '@attendance/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { Button } from '../../../ui/Button';
import { IntegerField } from '../../../ui/form/ParsedField';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { TextField } from '../../../ui/form/TextField';
import { useHasUnsavedChanges } from '../../../ui/form/useHasUnsavedChanges';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Columns } from '../../../ui/layout/Columns';
import { Stack } from '../../../ui/layout/Stack';
import { QueryView } from '../../../ui/state/QueryView';
import { LocationDialog } from '../../locations/LocationDialog';
import { LocationSection } from '../../locations/LocationSection';
import { useLocationsMessages } from '../../locations/messages';
import { useSetupMessages } from './messages';
import { NextButton, StepScreen, type StepProps } from './StepScreen';

const DEFAULT_ROOM_CAPACITY = 20;

const firstLocationInput = locationInput.shape({ room: roomInput });

export function LocationsStep({ onNext, onPrevious }: StepProps): ReactElement {
  const t = useSetupMessages();
  const locationText = useLocationsMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const query = useApiQuery('listLocations', {});
  const [isAdding, setIsAdding] = useState(false);
  const form = useSchemaForm({
    schema: firstLocationInput,
    defaultValues: {
      name: '',
      address: '',
      room: { name: t('defaultRoomName'), capacity: DEFAULT_ROOM_CAPACITY },
    },
    onSubmit: async ({ room, ...location }) => {
      const { id } = await write('createLocation', location);
      await write('createRoom', { locationId: id, ...room });
    },
  });
  const hasLocations = Boolean(query.data?.length);
  const hasDraft = useHasUnsavedChanges(form) && !hasLocations;
  const isFormActive = hasDraft || form.formState.isSubmitting;

  return (
    <StepScreen
      step="locations"
      onPrevious={onPrevious}
      hasUnsavedChanges={hasDraft}
      nextButton={
        isFormActive ? <SubmitButton form={form} /> : <NextButton hasData={hasLocations} onNext={onNext} />
      }
    >
      <QueryView query={query}>
        {(locations) =>
          hasLocations ? (
            <>
              {locations.map((location) => (
                <LocationSection key={location.id} location={location} />
              ))}
              <Button icon={Plus} label={locationText('addLocation')} onPress={() => setIsAdding(true)} />
            </>
          ) : (
            <Stack gap="lg">
              <TextField
                form={form}
                name="name"
                label={t('locationName')}
                placeholder={t('locationExample')}
              />
              <TextField form={form} name="address" label={locationText('address')} />
              <Columns minColumnWidth={140}>
                <TextField form={form} name="room.name" label={common('room')} />
                <IntegerField form={form} name="room.capacity" label={common('capacity')} />
              </Columns>
            </Stack>
          )
        }
      </QueryView>
      {isAdding && <LocationDialog onClose={() => setIsAdding(false)} />}
    </StepScreen>
  );
}
