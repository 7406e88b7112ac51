import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { importScriptLink, type LinkProblem, type LinkRequest } from './importScriptLink';
import { selectLinkDrafts } from './linkDraftSelectors';
import type { ImportedScript } from '../../domain/importing/importedScript';
import { isSameScript, type LinkDraft } from '../../domain/importing/linkDraft';
import type { RootStackParamList } from '../../shared/navigation/routes';
import { useAppStore } from '../../store/hooks';
import { useAction } from '../actions/useAction';
import { selectSummary } from '../medications/medicationSelectors';

/** Imports one link per tap, and then opens Review or reports why it did not. */
export function useLinkImport(
  waitingDrafts: readonly LinkDraft[],
  { earlierStepCount = 0, shareId }: RootStackParamList['Link'] = {},
) {
  const navigation = useNavigation();
  const store = useAppStore();
  const { runAction, isPending } = useAction();
  const [failure, setFailure] = useState<{ request: LinkRequest; problem: LinkProblem } | null>(
    null,
  );

  // An earlier failure would hide the drafts of a new share.
  useEffect(() => setFailure(null), [shareId]);

  function clearFailure() {
    setFailure(null);
  }

  function openReview(request: LinkRequest, imported: ImportedScript) {
    const state = store.getState();
    const { profileId, isProfileChosen } =
      selectLinkDrafts(state).find(draft => isSameScript(draft, request)) ?? request;
    const hasOtherDrafts = waitingDrafts.some(draft => !isSameScript(draft, request));
    clearFailure();
    navigation.navigate('Review', {
      mode: 'add',
      imported,
      profileId,
      isProfileChosen,
      // The medication may have been deleted since the draft was saved.
      medicationId: selectSummary(state, request.medicationId ?? null)?.medication.id,
      earlierStepCount: hasOtherDrafts ? 0 : earlierStepCount + 1,
    });
  }

  function importLink(request: LinkRequest, onImported?: () => void) {
    runAction(importScriptLink(request), {
      onSuccess: result => {
        onImported?.();
        if (result.kind !== 'ready') {
          setFailure({ request, problem: result });
        } else if (navigation.isFocused()) {
          openReview(request, result.imported);
        }
      },
    });
  }

  return { importLink, openReview, isImporting: isPending, failure, clearFailure };
}
