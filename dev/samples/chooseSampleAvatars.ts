import type { Avatar } from '../../src/domain/medications/medication';
import { selectActiveSummaries } from '../../src/features/medications/medicationSelectors';
import { setAvatar } from '../../src/features/medications/medicationThunks';
import type { AppThunk } from '../../src/store/types';

/** Invented for the preview. They do not describe the real products. */
const AVATARS_BY_NAME: Record<string, Avatar> = {
  Atorvastatin: { shape: 'oval', hue: 'white' },
  Metformin: { shape: 'round', hue: 'blue' },
  'Vitamin D': { shape: 'capsule', hue: 'amber' },
  Perindopril: { shape: 'squircle', hue: 'green' },
  Methotrexate: { shape: 'round', hue: 'amber' },
  Budesonide: { shape: 'squircle', hue: 'brown' },
  Latanoprost: { shape: 'round', hue: 'teal' },
  'Insulin glargine': { shape: 'squircle', hue: 'violet' },
  Apixaban: { shape: 'oval', hue: 'pink' },
};

export function chooseSampleAvatars(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const { medication } of selectActiveSummaries(getState())) {
      await dispatch(setAvatar(medication.id, AVATARS_BY_NAME[medication.name] ?? null));
    }
  };
}
