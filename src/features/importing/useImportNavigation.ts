import { useNavigation } from '@react-navigation/native';

import type { ImportedScript } from '../../domain/importing/importedScript';
import type { LinkRequest } from '../../domain/importing/linkDraft';
import type { ReviewTarget } from '../../shared/navigation/routes';
import { useAppStore } from '../../store/hooks';
import { selectSummary } from '../medications/medicationSelectors';
import { selectIsMatchedRepeat } from '../repeats/repeatSelectors';

/** Each function takes the number of screens, the current one included, that saving closes. */
export function useImportNavigation() {
  const navigation = useNavigation();
  const store = useAppStore();

  function openReview(target: ReviewTarget, imported: ImportedScript, earlierStepCount: number) {
    navigation.navigate('Review', {
      mode: 'add',
      imported,
      profileId: target.profileId,
      isProfileChosen: target.isProfileChosen,
      declinedMedicationIds: target.declinedMedicationIds,
      // The medication may have been deleted since the draft was saved.
      medicationId: selectSummary(store.getState(), target.medicationId ?? null)?.medication.id,
      earlierStepCount,
    });
  }

  /** Opens the confirmation for a matched repeat, and Review for any other script. */
  function openScript(request: LinkRequest, imported: ImportedScript, earlierStepCount: number) {
    if (selectIsMatchedRepeat(store.getState(), request, imported)) {
      navigation.navigate('NewRepeats', { requests: [{ ...request, imported }], earlierStepCount });
    } else {
      openReview(request, imported, earlierStepCount);
    }
  }

  return { openReview, openScript };
}
