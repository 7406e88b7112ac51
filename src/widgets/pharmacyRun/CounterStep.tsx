import { useTranslation } from 'react-i18next';

import { CounterTicket } from './CounterTicket';
import type { CounterLine } from '../../features/pharmacyRun/useCounterLines';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { Button } from '../../shared/ui/Button';
import { Screen } from '../../shared/ui/Screen';
import { StepProgress } from '../../shared/ui/StepProgress';

type CounterStepProps = {
  line: CounterLine;
  stepIndex: number;
  stepCount: number;
  onStepChange: (stepIndex: number) => void;
};

/** It sets no `contentKey`, because remounting the ticket would dim the screen between two codes. */
export function CounterStep({ line, stepIndex, stepCount, onStepChange }: CounterStepProps) {
  const { t } = useTranslation(['pharmacyRun', 'common']);
  return (
    <Screen
      title={t('counter.title')}
      subtitle={useOwnerLabel(line.summary.medication.profileId)}
      onBack={stepIndex > 0 ? () => onStepChange(stepIndex - 1) : undefined}
      footer={
        <Button label={t('common:actions.next')} onPress={() => onStepChange(stepIndex + 1)} />
      }
    >
      <StepProgress stepIndex={stepIndex} stepCount={stepCount} />
      <CounterTicket line={line} />
    </Screen>
  );
}
