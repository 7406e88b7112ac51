import { useNavigationState, useRoute } from '@react-navigation/native';
import { takeWhile } from 'es-toolkit/array';

import { selectLinkDrafts } from './linkDraftSelectors';
import { isSameScript, type LinkDraft, type ScriptLink } from '../../domain/importing/linkDraft';
import type { ReviewParams, RootStackParamList } from '../../shared/navigation/routes';
import { useAppSelector } from '../../store/hooks';

function listOpenScripts(route: { name: string; params?: object }): Partial<ScriptLink>[] {
  if (route.name === 'NewRepeats') {
    return (route.params as RootStackParamList['NewRepeats']).requests;
  }
  const params = route.name === 'Review' ? (route.params as ReviewParams) : null;
  return params?.mode === 'add' && params.imported ? [params.imported.fields] : [];
}

/**
 * Returns the drafts for a Link screen to list: those of `medicationId`, or all of them. A draft
 * that is open in a screen beneath it is left to that screen.
 */
export function useWaitingDrafts(medicationId: string | undefined): LinkDraft[] {
  const { key } = useRoute();
  const routes = useNavigationState(state => state.routes);
  const openScripts = takeWhile(routes, route => route.key !== key).flatMap(listOpenScripts);

  return useAppSelector(selectLinkDrafts).filter(
    draft =>
      (medicationId === undefined || draft.medicationId === medicationId) &&
      !openScripts.some(({ code = null, link = null }) => isSameScript(draft, { code, link })),
  );
}
