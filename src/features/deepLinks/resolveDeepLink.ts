import type { DeepLink } from '../../domain/deepLinks/deepLink';
import type { RootStackParamList, TabParamList } from '../../shared/navigation/routes';
import type { RootState } from '../../store/types';
import { selectSummary } from '../medications/medicationSelectors';
import { selectActiveProfileId, selectProfile } from '../profiles/profileSelectors';

const TABS_BY_TARGET = { home: 'Home', box: 'Box', 'visit-prep': 'VisitPrep' } as const;

export type Destination = {
  profileId: string;
  tab: keyof TabParamList;
  /** The screen above the tabs. */
  route?:
    | { name: 'PharmacyRun'; params?: undefined }
    | { name: 'MedicationDetail'; params: RootStackParamList['MedicationDetail'] };
};

/** Returns null when the profile or medication that `link` names has been deleted. */
export function resolveDeepLink(state: RootState, link: DeepLink): Destination | null {
  switch (link.target) {
    case 'home':
    case 'box':
    case 'visit-prep': {
      const profile = selectProfile(state, link.id ?? selectActiveProfileId(state));
      return profile && { profileId: profile.id, tab: TABS_BY_TARGET[link.target] };
    }
    case 'medication': {
      const summary = selectSummary(state, link.id);
      const route = { name: 'MedicationDetail', params: { medicationId: link.id } } as const;
      return summary && { profileId: summary.medication.profileId, tab: 'Home', route };
    }
    case 'pharmacy-run':
      return {
        profileId: selectActiveProfileId(state),
        tab: 'Home',
        route: { name: 'PharmacyRun' },
      };
  }
}
