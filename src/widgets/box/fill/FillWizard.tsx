import { union } from 'es-toolkit/array';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FillFrame } from './FillFrame';
import { FillRecount } from './FillRecount';
import { FillSummary } from './FillSummary';
import { PackCountButton } from './PackCountButton';
import { StepCard } from './StepCard';
import { StepGrids } from './StepGrids';
import type { Fill } from '../../../domain/box/box';
import type { BoxModel } from '../../../domain/box/boxModel';
import { isFillInProgress, listTickedSlots, resolveFill } from '../../../domain/box/fillSession';
import { listFillSteps } from '../../../domain/box/listFillSteps';
import { isActiveMedication } from '../../../domain/medications/medication';
import { useAction } from '../../../features/actions/useAction';
import { completeFill, confirmFillStep } from '../../../features/box/fillThunks';
import { Banner } from '../../../shared/ui/Banner';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { StepProgress } from '../../../shared/ui/StepProgress';
import { WizardButtons } from '../WizardButtons';

type FillWizardProps = { model: BoxModel; initialFill: Fill };

/** The steps of one session, then the recount and the summary. */
export function FillWizard({ model, initialFill }: FillWizardProps) {
  const { t } = useTranslation('box');
  const { runAction, isPending } = useAction();
  // How many steps the user has gone back from the first unconfirmed one.
  const [backCount, setBackCount] = useState(0);
  const [isRecountDone, setIsRecountDone] = useState(false);
  const [takenSlots, setTakenSlots] = useState(() => listTickedSlots([initialFill], model.today));

  const fill = resolveFill(model, initialFill);
  const steps = listFillSteps(model, fill);
  const stepIndex = steps.filter(({ isConfirmed }) => isConfirmed).length - backCount;
  const step = steps[stepIndex];
  const showPreviousStep = stepIndex > 0 ? () => setBackCount(backCount + 1) : undefined;

  if (step) {
    const isResumed =
      isFillInProgress(initialFill) && stepIndex === initialFill.session.confirmedSteps.length;
    const showNextStep = () =>
      step.isConfirmed ? setBackCount(backCount - 1) : runAction(confirmFillStep(fill, step));
    return (
      <FillFrame
        fill={fill}
        contentKey={step.entry.medication.id}
        footer={
          <WizardButtons
            isPending={isPending}
            onBack={showPreviousStep}
            onNext={showNextStep}
            nextLabel={stepIndex === steps.length - 1 ? t('fill.finish') : undefined}
          />
        }
      >
        <StepProgress stepIndex={stepIndex} stepCount={steps.length} />
        {step.isConfirmed && <Banner tone="success" message={t('step.confirmed')} />}
        {!step.isConfirmed && isResumed && <Banner tone="accent" message={t('step.resumed')} />}
        <StepCard step={step} today={model.today} />
        <StepGrids step={step} model={model} />
        {!step.isConfirmed && !step.entry.removal && (
          <PackCountButton
            step={step}
            takenSlots={takenSlots}
            onCounted={slots => setTakenSlots(union(takenSlots, slots))}
          />
        )}
      </FillFrame>
    );
  }

  if (!fill.session.isComplete) {
    return (
      <FillFrame
        fill={fill}
        footer={
          <WizardButtons
            nextLabel={t('fill.finish')}
            isPending={isPending}
            onBack={showPreviousStep}
            onNext={() => runAction(completeFill(fill))}
          />
        }
      >
        <EmptyState
          icon={CircleCheck}
          hue="teal"
          title={t('fill.noStepsTitle')}
          message={t('fill.noStepsMessage')}
        />
      </FillFrame>
    );
  }

  const countableEntries = steps
    .map(({ entry }) => entry)
    .filter(entry => !entry.removal && isActiveMedication(entry.medication));
  return isRecountDone || countableEntries.length === 0 ? (
    <FillSummary model={model} fill={fill} steps={steps} />
  ) : (
    <FillRecount
      fill={fill}
      initialEntries={countableEntries}
      initialTakenSlots={takenSlots}
      onBack={showPreviousStep}
      onDone={() => setIsRecountDone(true)}
    />
  );
}
