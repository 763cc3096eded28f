import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../Text';
import { spacing } from '../theme/tokens';

const MIN_TEXT_WIDTH = 164;

interface RowBodyProps {
  title: ReactElement;
  description?: string | null;
  /** A value on the right. It moves under the text when it would leave less than MIN_TEXT_WIDTH. */
  trailing?: ReactNode;
  /** Extra content under the description, such as badges. */
  children?: ReactNode;
}

/** The column of text that ListRow, CheckRow and SwitchRow share. */
export function RowBody({ title, description, trailing, children }: RowBodyProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Stack gap="xs" fills>
      <Row wraps justify="flex-end" style={styles.body}>
        <Stack gap="none" style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {title}
          {description ? (
            <Text variant="secondary" color="muted">
              {description}
            </Text>
          ) : null}
        </Stack>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </Row>
      {children ? (
        <Row wraps gap="xs">
          {children}
        </Row>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  body: { rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '100%' },
});
