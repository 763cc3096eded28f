import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Text } from '../Text';
import { Row, Stack } from './Stack';

const MIN_HEADING_WIDTH = 120;

interface SectionProps {
  title: string;
  description?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Stack gap="sm">
      <Row wraps style={styles.header}>
        <Stack gap="none" style={[styles.heading, { flexBasis: MIN_HEADING_WIDTH * fontScale }]}>
          <Text isStrong headingLevel={2}>
            {title}
          </Text>
          {description ? (
            <Text variant="secondary" color="muted">
              {description}
            </Text>
          ) : null}
        </Stack>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ header: { rowGap: 0 }, heading: { flexGrow: 1, flexShrink: 1 } });
