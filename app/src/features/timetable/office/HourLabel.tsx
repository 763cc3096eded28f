import type { ReactElement } from 'react';
import { Text } from '../../../ui/Text';
import { toTime } from '../times';
import { useGridStyles } from './gridStyles';

export function HourLabel({ hour }: { hour: number }): ReactElement {
  const styles = useGridStyles();
  return (
    <Text
      aria-hidden
      variant="caption"
      color="muted"
      align="right"
      isTabular
      allowFontScaling={false}
      style={styles.hourLabel}
    >
      {toTime(hour * 60)}
    </Text>
  );
}
