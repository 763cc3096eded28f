import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowBody } from '../list/RowBody';
import { radius, size, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Touchable } from '../Touchable';
import { useAsyncAction } from '../useAsyncAction';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** A setting as a row of a List. The whole row is the control, which gives it a full-size target. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { run } = useAsyncAction(() => onChange(!isOn));
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={run} style={styles.row}>
      <RowBody
        title={label}
        description={description}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.row,
    padding: spacing.lg,
  },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.onFill },
}));
