import { downloadRecords } from './downloadRecords';
import type { SyncContext } from './SyncContext';
import { enableSync } from './syncSetupThunks';
import { buildHousehold, type Household } from '../../domain/household/household';
import { findAnswers, type PeopleQuestions } from '../../domain/household/peopleQuestions';
import { mergeRecords } from '../../domain/sync/mergeRecords';
import { findJoinQuestions, type JoinAnswers, planJoin } from '../../domain/sync/planJoin';
import { SyncError } from '../../domain/sync/SyncError';
import type { SyncDirectory } from '../../services/SyncService';
import { SyncDirectoryClient } from '../../storage/sync/SyncDirectoryClient';
import { SyncFileCodec } from '../../storage/sync/SyncFileCodec';
import type { AppThunk, Dependencies } from '../../store/types';
import { readLocalHousehold } from '../records/readLocalHousehold';

/** Rejects unless `syncKey` opens a file that holds records. One file has all that its device knows. */
async function downloadHousehold(
  dependencies: Dependencies,
  directory: SyncDirectory,
  syncKey: string,
): Promise<Household> {
  const { database, scheduler, syncCoordinator } = dependencies;
  const context: SyncContext = {
    client: new SyncDirectoryClient(dependencies, directory),
    codec: new SyncFileCodec(syncKey, dependencies),
    scope: syncCoordinator.restartScope(),
    database,
    scheduler,
  };
  const { records, failures } = await downloadRecords(context, new Set());
  // A device's file is empty until its first upload, and says nothing yet of whose data it will hold.
  if (records.length === 0) {
    throw new SyncError(
      failures[0]?.problem ?? 'unavailable',
      'directory has no readable record of another device',
    );
  }
  return buildHousehold(mergeRecords(new Map(), records));
}

/**
 * Merges with the other devices in one transaction, turns sync on and resolves with null. For
 * another household without complete `answers`, it writes nothing and resolves with the questions.
 */
export function joinSync(
  directory: SyncDirectory,
  syncKey: string,
  answers?: JoinAnswers,
): AppThunk<Promise<PeopleQuestions | null>> {
  return async (dispatch, _getState, dependencies) => {
    const remote = await downloadHousehold(dependencies, directory, syncKey);
    const questions = findJoinQuestions(remote, readLocalHousehold(dependencies.database));
    if (questions && !(answers && findAnswers(questions, answers.people))) {
      return questions;
    }
    await dispatch(
      enableSync(directory, syncKey, (database, context) =>
        planJoin(remote, readLocalHousehold(database), answers ?? { people: [] }, context),
      ),
    );
    return null;
  };
}
