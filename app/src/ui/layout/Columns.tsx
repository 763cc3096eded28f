import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Spacing } from '../theme/tokens';
import { Row } from './Stack';

interface ColumnsProps {
  minColumnWidth: number;
  gap?: Spacing;
  children: ReactNode;
}

/** Lays children out in equal columns that wrap when narrower than `minColumnWidth` times the font scale. */
export function Columns({ minColumnWidth, gap = 'md', children }: ColumnsProps): ReactElement {
  const flexBasis = minColumnWidth * Math.max(1, useWindowDimensions().fontScale);
  return (
    <Row wraps gap={gap} align="stretch">
      {Children.map(
        children,
        (child) => child && <View style={{ flexBasis, flexGrow: 1, flexShrink: 1 }}>{child}</View>,
      )}
    </Row>
  );
}
