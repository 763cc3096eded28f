import type { ReactElement } from 'react';
import { Stack } from '../../ui/layout/Stack';
import { LoadingState } from '../../ui/state/QueryView';
import { Text } from '../../ui/Text';

export function ImportProgress({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Stack gap="xs" role="status" aria-live="polite">
      <LoadingState />
      <Text isStrong align="center">
        {title}
      </Text>
      <Text variant="secondary" color="muted" align="center">
        {message}
      </Text>
    </Stack>
  );
}
