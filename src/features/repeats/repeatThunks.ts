import { listRepeatRows } from './listRepeatRows';
import { listSelectedRows, type RepeatItem, type RepeatReading } from './repeatRow';
import { selectRepeatSources } from './repeatSelectors';
import type { LinkRequest } from '../../domain/importing/linkDraft';
import { planLinkDraftRemoval } from '../../domain/importing/planLinkDraftRemoval';
import { planPickup } from '../../domain/stock/planPickup';
import type { AppThunk } from '../../store/types';
import { logError } from '../errorLog/logError';
import { importScriptLink } from '../importing/importScriptLink';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

/** Never rejects, so that one link cannot stop the others from being read. */
export function readRepeat(request: LinkRequest): AppThunk<Promise<RepeatReading>> {
  return dispatch =>
    dispatch(importScriptLink(request)).catch(error => {
      dispatch(logError('readRepeat', error));
      return { kind: 'rejected' };
    });
}

/** Saves the selected scripts and their pickups, and deletes their drafts, in one transaction. */
export function saveRepeats(items: readonly RepeatItem[]): CommitThunk {
  return commitChanges('repeatsSaved', (state, context) =>
    listSelectedRows(listRepeatRows(items, selectRepeatSources(state), context)).flatMap(
      ({ item, scriptChanges, savedSummary, pickup }) => [
        ...scriptChanges,
        ...(pickup?.draft ? planPickup(savedSummary, pickup.draft, context) : []),
        ...planLinkDraftRemoval(state.records, item.request),
      ],
    ),
  );
}
