import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { IconButton, type ButtonProps } from '../Button';
import { Row } from '../layout/Stack';

interface StepperProps {
  previous: ButtonProps;
  next: ButtonProps;
  /** Describes the current period. */
  children: ReactNode;
}

/** Moves between adjacent periods, such as weeks or months. */
export function Stepper({ previous, next, children }: StepperProps): ReactElement {
  return (
    <Row gap="none">
      <Row gap="none" fills>
        {children}
      </Row>
      <IconButton icon={ChevronLeft} {...previous} />
      <IconButton icon={ChevronRight} {...next} />
    </Row>
  );
}
