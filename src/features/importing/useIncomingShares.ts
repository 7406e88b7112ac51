import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { queueLinksInText } from './linkDraftThunks';
import { useServices } from '../../services/useServices';
import { i18n } from '../../shared/i18n/i18n';
import { createId } from '../../storage/createId';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';
import { withTimeout } from '../../utils/withTimeout';
import { logError } from '../errorLog/errorLogThunks';
import { selectIsLocked } from '../lock/lockSelectors';

/**
 * Moves the share inbox into drafts without fetching anything, and resolves with the draft count.
 * Reading the inbox empties it, so a text stays in `unsavedTexts` until its drafts are saved.
 */
function queueSharedTexts(unsavedTexts: Set<string>): AppThunk<Promise<number>> {
  return async (dispatch, _getState, { incomingShares }) => {
    const sharedTexts = await incomingShares.takeSharedTexts();
    sharedTexts.forEach(text => unsavedTexts.add(text));
    let draftCount = 0;
    for (const text of [...unsavedTexts]) {
      draftCount += (await dispatch(queueLinksInText(text))).length;
      unsavedTexts.delete(text);
    }
    return draftCount;
  };
}

/** Opens the Link screen for text that another app shared, once the app is unlocked. */
export function useIncomingShares(): void {
  const { incomingShares, random } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isLocked = useAppSelector(selectIsLocked);
  const unsavedTextsRef = useRef(new Set<string>());

  useEffect(() => {
    if (isLocked) {
      return;
    }

    function showDrafts(draftCount: number) {
      if (draftCount > 0) {
        // A Link screen on top stays, with its typed text, and lists the drafts of every medication.
        const params = { medicationId: undefined, shareId: createId(random) };
        navigation.navigate('Link', params, { merge: true });
      }
    }

    function collectShares() {
      // The promise chain continues after the timeout, so texts that arrive late are still saved.
      withTimeout(dispatch(queueSharedTexts(unsavedTextsRef.current)).then(showDrafts)).catch(
        error => {
          dispatch(logError('queueSharedTexts', error));
          dispatch(toastShown({ message: i18n.t('importing:drafts.shareFailed'), isError: true }));
        },
      );
    }

    collectShares();
    return incomingShares.subscribeToShares(collectShares);
  }, [dispatch, incomingShares, isLocked, navigation, random]);
}
