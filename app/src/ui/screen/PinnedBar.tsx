import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { Stack } from '../layout/Stack';
import { MaxFontScaleContext } from '../Text';

const MAX_PINNED_FONT_SCALE = 1.3;

/** A header or footer that does not scroll. Its text grows less, which leaves room for the content. */
export function PinnedBar(props: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
      <Stack gap="sm" {...props} />
    </MaxFontScaleContext>
  );
}
