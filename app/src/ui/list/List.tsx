import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a list surface: the background, the divider and the outer corners. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst ? styles.first : styles.divided, isLast && styles.last]}>
      {children}
    </View>
  );
}

/** A short list on one surface. A list that grows with the school is a PagedList or VirtualList. */
export function List({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {rows.map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { backgroundColor: colors.surface, overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
