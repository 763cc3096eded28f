import { SETUP_STEP_COUNT } from '@attendance/contract';
import type { ReactElement, ReactNode } from 'react';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { Button } from '../../../ui/Button';
import { useRemovalConfirmation } from '../../../ui/form/useDiscardConfirmation';
import { Row, Stack } from '../../../ui/layout/Stack';
import { Screen } from '../../../ui/screen/Screen';
import { useSetupMessages } from './messages';
import { SETUP_STEPS, StepProgress, type SetupStep } from './StepProgress';

export interface StepProps {
  onNext: () => Promise<void>;
  onPrevious: () => void;
}

interface StepScreenProps {
  step: SetupStep;
  nextButton: ReactNode;
  onPrevious?: () => void;
  /** When true, leaving the step or the wizard asks first. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/** The button that leaves a step. It offers to skip until the step has data. */
export function NextButton({
  hasData,
  onNext,
}: {
  hasData: boolean;
  onNext: StepProps['onNext'];
}): ReactElement {
  const t = useSetupMessages();
  const common = useCommonMessages();
  return (
    <Button
      variant={hasData ? 'filled' : 'tinted'}
      label={hasData ? common('next') : t('skip')}
      onPress={onNext}
    />
  );
}

export function StepScreen({
  step,
  nextButton,
  onPrevious,
  hasUnsavedChanges = false,
  children,
}: StepScreenProps): ReactElement {
  const t = useSetupMessages();
  useRemovalConfirmation(hasUnsavedChanges);

  return (
    <Screen
      title={t(`${step}Title`)}
      subtitle={t('progress', { step: SETUP_STEPS.indexOf(step) + 1, stepCount: SETUP_STEP_COUNT })}
      footer={
        <Row align="flex-end" gap="md">
          {onPrevious && <Button variant="plain" label={t('previous')} onPress={onPrevious} />}
          <Stack fills>{nextButton}</Stack>
        </Row>
      }
    >
      <StepProgress step={step} />
      {children}
    </Screen>
  );
}
