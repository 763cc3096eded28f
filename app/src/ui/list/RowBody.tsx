import type { ReactElement, ReactNode } from 'react';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../Text';
import { spacing } from '../theme/tokens';

interface RowBodyProps {
  title: ReactElement;
  description?: string | null;
  /** Extra content under the description, such as badges. */
  children?: ReactNode;
}

/** The column of text that ListRow, CheckRow and SwitchRow share. */
export function RowBody({ title, description, children }: RowBodyProps): ReactElement {
  return (
    <Stack gap="none" fills>
      {title}
      {description ? (
        <Text variant="secondary" color="muted">
          {description}
        </Text>
      ) : null}
      {children ? (
        <Row wraps gap="xs" style={{ marginTop: spacing.xs }}>
          {children}
        </Row>
      ) : null}
    </Stack>
  );
}
