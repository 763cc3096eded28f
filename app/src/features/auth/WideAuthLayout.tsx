import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row, Stack } from '../../ui/layout/Stack';
import { spacing } from '../../ui/theme/tokens';

/** The illustrated panel beside a narrow column, centred vertically in the window. */
export function WideAuthLayout({ panel, children }: { panel: ReactNode; children: ReactNode }): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <Row gap="xxxl" style={{ minHeight: height - spacing.xxxl }}>
      <View style={styles.panel}>{panel}</View>
      <Stack gap="lg" style={styles.column}>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1, minHeight: 560 }, column: { width: 380 } });
