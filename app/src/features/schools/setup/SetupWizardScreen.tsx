import { SETUP_STEP_COUNT } from '@attendance/contract';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { useServices } from '../../../services';
import { useMembership } from '../../../session/useSession';
import { GroupsStep } from './GroupsStep';
import { LocationsStep } from './LocationsStep';
import { PeopleStep } from './PeopleStep';
import { ScheduleStep } from './ScheduleStep';
import { SchoolStep } from './SchoolStep';
import type { StepProps } from './StepScreen';

const STEP_COMPONENTS: ComponentType<StepProps>[] = [
  SchoolStep,
  LocationsStep,
  GroupsStep,
  ScheduleStep,
  PeopleStep,
];

export function SetupWizardScreen(): ReactElement {
  const write = useApiWrite();
  const { session } = useServices();
  const { setupStep: completedStepCount } = useMembership();
  const { openScreen } = useScreenNavigation();
  const [step, setStep] = useState(Math.min(completedStepCount + 1, SETUP_STEP_COUNT));

  async function completeStep(): Promise<void> {
    await write('completeSetupStep', { step });
    if (step < SETUP_STEP_COUNT) {
      setStep(step + 1);
    } else {
      await session.reloadAccount();
      openScreen('Dashboard');
    }
  }

  const Step = STEP_COMPONENTS[step - 1] ?? SchoolStep;
  return <Step onNext={completeStep} onPrevious={() => setStep(step - 1)} />;
}
