import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { importScriptLink, type LinkProblem } from './importScriptLink';
import { selectLinkDrafts } from './linkDraftSelectors';
import { useImportNavigation } from './useImportNavigation';
import type { ImportedScript } from '../../domain/importing/importedScript';
import {
  isSameScript,
  type LinkDraft,
  type LinkRequest,
  type ScriptLink,
} from '../../domain/importing/linkDraft';
import type { RootStackParamList } from '../../shared/navigation/routes';
import { useAppStore } from '../../store/hooks';
import { useAction } from '../actions/useAction';

/** Imports the links of the Link screen, and then opens the next screen or reports why it did not. */
export function useLinkImport(
  waitingDrafts: readonly LinkDraft[],
  { earlierStepCount = 0, shareId }: RootStackParamList['Link'] = {},
) {
  const navigation = useNavigation();
  const importNavigation = useImportNavigation();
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

  /** The Link screen stays open while it has drafts other than `scripts`. */
  function countClosingSteps(scripts: readonly ScriptLink[]): number {
    const hasOtherDrafts = waitingDrafts.some(
      draft => !scripts.some(script => isSameScript(draft, script)),
    );
    return hasOtherDrafts ? 0 : earlierStepCount + 1;
  }

  /** A draft keeps the profile that the user chose for it. */
  function resolveRequest(request: LinkRequest): LinkRequest {
    return (
      selectLinkDrafts(store.getState()).find(draft => isSameScript(draft, request)) ?? request
    );
  }

  function openReview(request: LinkRequest, imported: ImportedScript) {
    clearFailure();
    importNavigation.openReview(resolveRequest(request), imported, countClosingSteps([request]));
  }

  function importLink(request: LinkRequest, onImported?: () => void) {
    runAction(importScriptLink(request), {
      onSuccess: result => {
        onImported?.();
        setFailure(result.kind === 'ready' ? null : { request, problem: result });
        if (result.kind === 'ready' && navigation.isFocused()) {
          const stepCount = countClosingSteps([request]);
          importNavigation.openScript(resolveRequest(request), result.imported, stepCount);
        }
      },
    });
  }

  function openNewRepeats(requests: LinkDraft[]) {
    if (requests.length > 0) {
      navigation.navigate('NewRepeats', {
        requests,
        earlierStepCount: countClosingSteps(requests),
      });
    }
  }

  return { importLink, openNewRepeats, openReview, isImporting: isPending, failure, clearFailure };
}
