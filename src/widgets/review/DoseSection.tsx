import { createDoseContext } from '../../features/doses/doseContext';
import type { ReviewContext } from '../../features/review/reviewSchema';
import { DoseCard } from '../doses/DoseCard';

type DoseSectionProps = { context: ReviewContext };

export function DoseSection({ context: { summary, today } }: DoseSectionProps) {
  return <DoseCard context={createDoseContext(summary, today)} />;
}
