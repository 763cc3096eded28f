import { SETUP_STEP_COUNT } from '@attendance/contract';
import { useNavigationState } from '@react-navigation/native';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { useScreenNavigation, useScreenParams } from '../../../navigation/useScreenNavigation';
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

/** Each step is its own entry on the stack, so that Back returns to the step before. */
export function SetupWizardScreen(): ReactElement {
  const write = useApiWrite();
  const { session } = useServices();
  const { setupStep: completedStepCount } = useMembership();
  const { openScreen, replaceScreen, setParams, goBack } = useScreenNavigation();
  const requestedStep = Number(useScreenParams<'SetupWizard'>().step);
  const step = STEP_COMPONENTS[requestedStep - 1]
    ? requestedStep
    : Math.min(completedStepCount + 1, SETUP_STEP_COUNT);
  const isPreviousStepOpen = useNavigationState(({ routes }) => routes.at(-2)?.name === 'SetupWizard');

  useEffect(() => {
    if (step !== requestedStep) {
      setParams({ step: String(step) });
    }
  }, [step, requestedStep, setParams]);

  function openPreviousStep(): void {
    if (isPreviousStepOpen) {
      goBack();
    } else {
      replaceScreen('SetupWizard', { step: String(step - 1) });
    }
  }

  async function completeStep(): Promise<void> {
    await write('completeSetupStep', { step });
    if (step < SETUP_STEP_COUNT) {
      openScreen('SetupWizard', { step: String(step + 1) });
    } else {
      await session.reloadAccount();
      openScreen('Dashboard');
    }
  }

  const Step = STEP_COMPONENTS[step - 1] ?? SchoolStep;
  return <Step onNext={completeStep} onPrevious={openPreviousStep} />;
}
