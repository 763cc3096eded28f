import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { Stack } from '../layout/Stack';
import { MaxFontScaleContext } from '../Text';
import { MAX_FIXED_AREA_FONT_SCALE } from '../theme/tokens';

/** A header or footer that does not scroll. Its text grows less, which leaves room for the content. */
export function PinnedBar(props: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_FIXED_AREA_FONT_SCALE}>
      <Stack gap="sm" {...props} />
    </MaxFontScaleContext>
  );
}
