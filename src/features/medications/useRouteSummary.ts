import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { selectSummary } from './medicationSelectors';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { useAppSelector } from '../../store/hooks';

/** Selects the medication that a screen is about, and closes the screen once it is deleted. */
export function useRouteSummary(medicationId: string): MedicationSummary | null {
  const navigation = useNavigation();
  const summary = useAppSelector(state => selectSummary(state, medicationId));
  const shouldClose = useIsFocused() && summary === null;

  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [navigation, shouldClose]);

  return summary;
}
