import type { ReactElement, ReactNode } from 'react';
import { Text } from '../Text';
import { Row, Stack } from './Stack';

interface SectionProps {
  title: string;
  description?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps): ReactElement {
  return (
    <Stack gap="sm">
      <Row>
        <Stack gap="none" fills>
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
