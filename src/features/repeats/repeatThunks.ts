import { listRepeatRows } from './listRepeatRows';
import { planRepeatPickups } from './repeatPickups';
import { listSelectedRows, type RepeatItem, type RepeatReading } from './repeatRow';
import { selectRepeatSources } from './repeatSelectors';
import type { LinkRequest } from '../../domain/importing/linkDraft';
import { planLinkDraftRemoval } from '../../domain/importing/linkDraftChanges';
import type { AppThunk } from '../../store/types';
import { logError } from '../errorLog/errorLogThunks';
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
  return commitChanges('repeatsSaved', (state, context) => {
    const sources = selectRepeatSources(state);
    return listSelectedRows(listRepeatRows(items, sources, context)).flatMap(
      ({ item, scriptChanges, savedSummary, pickups }) => [
        ...scriptChanges,
        ...planRepeatPickups(savedSummary, pickups, sources.leadDays, context),
        ...planLinkDraftRemoval(state.records, item.request),
      ],
    );
  });
}
