import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { importScriptLink, type LinkProblem, type LinkRequest } from './importScriptLink';
import { selectLinkDrafts } from './linkDraftSelectors';
import type { ImportedScript } from '../../domain/importing/importedScript';
import { isSameScript } from '../../domain/importing/linkDraft';
import { useAppStore } from '../../store/hooks';
import { useAction } from '../actions/useAction';
import { selectSummary } from '../medications/medicationSelectors';

/** Imports one link per tap, and then opens Review or reports why it did not. */
export function useLinkImport() {
  const navigation = useNavigation();
  const store = useAppStore();
  const { runAction, isPending } = useAction();
  const [failure, setFailure] = useState<{ request: LinkRequest; problem: LinkProblem } | null>(
    null,
  );

  function clearFailure() {
    setFailure(null);
  }

  function openReview(request: LinkRequest, imported: ImportedScript) {
    const state = store.getState();
    clearFailure();
    navigation.navigate('Review', {
      mode: 'add',
      imported,
      // The medication may have been deleted since the draft was saved.
      medicationId: selectSummary(state, request.medicationId ?? null)?.medication.id,
      shouldGoBack:
        request.medicationId === undefined &&
        selectLinkDrafts(state, request.profileId).some(draft => !isSameScript(draft, request)),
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
