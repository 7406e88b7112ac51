import { sortBy } from 'es-toolkit/array';

import type { Medication } from '../../domain/medications/medication';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { MedicationRow } from '../../shared/ui/MedicationRow';
import { RowGroup } from '../../shared/ui/RowGroup';

type MoveTargetListProps = {
  summaries: readonly MedicationSummary[];
  /** The profile whose medications come first. */
  profileId: string;
  onSelect: (summary: MedicationSummary) => void;
};

export function MoveTargetList({ summaries, profileId, onSelect }: MoveTargetListProps) {
  const sortedSummaries = sortBy(summaries, [
    ({ medication }) => (medication.profileId === profileId ? '' : medication.profileId),
    ({ medication }) => medication.name.toLowerCase(),
  ]);
  return (
    <RowGroup isPlain>
      {sortedSummaries.map(summary => (
        <MoveTargetRow
          key={summary.medication.id}
          medication={summary.medication}
          onPress={() => onSelect(summary)}
        />
      ))}
    </RowGroup>
  );
}

type MoveTargetRowProps = { medication: Medication; onPress: () => void };

function MoveTargetRow({ medication, onPress }: MoveTargetRowProps) {
  return (
    <MedicationRow
      medication={medication}
      subtitle={useOwnerLabel(medication.profileId)}
      onPress={onPress}
    />
  );
}
