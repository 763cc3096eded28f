import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { estimateMinTextWidth } from '../layout/estimateMinTextWidth';
import { Row, Stack } from '../layout/Stack';
import { Text, type TextProps } from '../Text';
import { spacing, typography } from '../theme/tokens';

const MIN_TEXT_WIDTH = 120;

interface RowBodyProps {
  title: string;
  titleProps?: TextProps;
  description?: string | null;
  /** A value on the right. It moves under the text when the words would not fit beside it. */
  trailing?: ReactNode;
  /** Extra content under the description, such as badges. */
  children?: ReactNode;
}

/** The column of text that ListRow, CheckRow and SwitchRow share. */
export function RowBody({ title, titleProps, description, trailing, children }: RowBodyProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const minTextWidth = Math.max(
    MIN_TEXT_WIDTH,
    estimateMinTextWidth(title, typography.body.fontSize),
    estimateMinTextWidth(description ?? '', typography.secondary.fontSize),
  );
  return (
    <Stack gap="xs" fills>
      <Row wraps justify="flex-end" style={styles.body}>
        <Stack gap="none" style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>
          <Text {...titleProps}>{title}</Text>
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
