import { useAppSelector } from '../../store/hooks';
import { selectSummary } from '../medications/medicationSelectors';
import { selectActiveProfileId } from '../profiles/profileSelectors';
import { useOwnerLabel } from '../profiles/useOwnerLabel';

/** Resolves where an import is saved: the medication with `medicationId`, or else the active profile. */
export function useImportTarget(medicationId: string | undefined) {
  const medication = useAppSelector(
    state => selectSummary(state, medicationId ?? null)?.medication ?? null,
  );
  const activeProfileId = useAppSelector(selectActiveProfileId);
  const profileId = medication?.profileId ?? activeProfileId;
  return { medication, profileId, ownerLabel: useOwnerLabel(profileId) };
}
