import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../ui/Button';
import { Row } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';

/** A short prompt with a text button, under a form's main button. */
export function AlternativeAction({
  prompt,
  ...buttonProps
}: ButtonProps & { prompt: string }): ReactElement {
  return (
    <Row wraps gap="none" justify="center">
      <Text color="muted" align="center">
        {prompt}
      </Text>
      <Button variant="plain" {...buttonProps} />
    </Row>
  );
}
