import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../Text';
import { useLayout } from '../theme/useLayout';
import { Row, Stack } from './Stack';

interface SectionProps {
  title: string;
  description?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps): ReactElement {
  const { isTextLarge } = useLayout();
  return (
    <Stack gap="sm">
      <Row wraps={isTextLarge} justify="space-between" style={styles.header}>
        <Stack gap="none" style={styles.heading}>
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

const styles = StyleSheet.create({ header: { rowGap: 0 }, heading: { flexShrink: 1 } });
