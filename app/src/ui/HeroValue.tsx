import type { ReactElement } from 'react';
import { Stack } from './layout/Stack';
import { Text } from './Text';

/** A labelled value in a HeroCard. */
export function HeroValue({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Stack gap="none">
      <Text variant="caption" color="onHeroMuted">
        {label}
      </Text>
      <Text variant="secondary" isStrong color="onHero">
        {value}
      </Text>
    </Stack>
  );
}
