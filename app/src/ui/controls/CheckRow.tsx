import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { RowBody } from '../list/RowBody';
import { size, spacing } from '../theme/tokens';
import { Touchable } from '../Touchable';

const ICONS = {
  checkbox: { checked: SquareCheck, unchecked: Square },
  radio: { checked: CircleDot, unchecked: Circle },
};

interface CheckRowProps {
  role?: 'checkbox' | 'radio';
  label: string;
  description?: string | null;
  trailing?: ReactNode;
  /** Extra content under the description, such as badges. */
  children?: ReactNode;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A checkbox or radio button as a row of a List. */
export function CheckRow({
  role = 'checkbox',
  label,
  description,
  trailing,
  children,
  isChecked,
  isDisabled,
  onChange,
}: CheckRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        source={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'accent' : 'outline'}
        size={24}
      />
      <RowBody title={label} description={description} trailing={trailing}>
        {children}
      </RowBody>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
