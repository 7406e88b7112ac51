import { MedicationPicker } from './MedicationPicker';
import { RepeatChoiceCard } from './RepeatChoiceCard';
import { TypedValueOptions } from './TypedValueOptions';
import type { ReviewContext } from '../../features/review/reviewSchema';
import type { ReviewValues } from '../../features/review/reviewValues';
import type { RepeatChoice } from '../../features/review/useRepeatTarget';

type RepeatSectionProps = {
  target: RepeatChoice;
  context: ReviewContext;
  newMedicationValues: Partial<ReviewValues>;
};

/** Which saved medication a script is for, if any. */
export function RepeatSection({ target, context, newMedicationValues }: RepeatSectionProps) {
  const { candidate, decision } = target;
  return (
    <>
      {candidate && <RepeatChoiceCard candidate={candidate} target={target} context={context} />}
      {decision === 'update' && (
        <TypedValueOptions context={context} newMedicationValues={newMedicationValues} />
      )}
      {(context.imported || candidate) && <MedicationPicker target={target} />}
    </>
  );
}
