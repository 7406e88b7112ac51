import { useTranslation } from 'react-i18next';

import { CounterTicket } from './CounterTicket';
import { RequestList } from './RequestList';
import type { CounterLine } from '../../features/pharmacyRun/useCounterLines';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { useFullBrightness } from '../../features/scripts/useFullBrightness';
import { Button } from '../../shared/ui/Button';
import { Screen } from '../../shared/ui/Screen';
import { StepProgress } from '../../shared/ui/StepProgress';

type CounterStepProps = {
  /** Undefined on the step that lists `requestLines`. */
  ticketLine: CounterLine | undefined;
  requestLines: readonly CounterLine[];
  stepIndex: number;
  stepCount: number;
  onStepChange: (stepIndex: number) => void;
};

/** It holds the brightness, because each ticket remounts and would dim the screen between two codes. */
export function CounterStep({
  ticketLine,
  requestLines,
  stepIndex,
  stepCount,
  onStepChange,
}: CounterStepProps) {
  const { t } = useTranslation(['pharmacyRun', 'common']);
  const isBrightened = useFullBrightness(ticketLine !== undefined);
  return (
    <Screen
      title={t('counter.title')}
      subtitle={useOwnerLabel(ticketLine?.summary.medication.profileId ?? '')}
      contentKey={ticketLine?.draft.itemId}
      onBack={stepIndex > 0 ? () => onStepChange(stepIndex - 1) : undefined}
      footer={
        <Button label={t('common:actions.next')} onPress={() => onStepChange(stepIndex + 1)} />
      }
    >
      {stepCount > 1 && <StepProgress stepIndex={stepIndex} stepCount={stepCount} />}
      {ticketLine ? (
        <CounterTicket line={ticketLine} isBrightened={isBrightened} />
      ) : (
        <RequestList lines={requestLines} />
      )}
    </Screen>
  );
}
