import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';

import {
  createErrorLogEntry,
  type ErrorLogEntry,
  errorLogEntrySchema,
} from '../domain/errors/errorLogEntry';
import type { Services } from '../services/Services';
import { createTaskQueue } from '../utils/createTaskQueue';
import { withTimeout } from '../utils/withTimeout';

export const MAX_LOG_ENTRY_COUNT = 50;

function isSameFailure(left: ErrorLogEntry, right: ErrorLogEntry): boolean {
  return (
    left.operation === right.operation &&
    isEqual(left.errors, right.errors) &&
    isEqual(left.frames, right.frames)
  );
}

/** A repeated failure updates its entry, so that it cannot displace the others. */
function addEntry(entries: readonly ErrorLogEntry[], entry: ErrorLogEntry): ErrorLogEntry[] {
  const previousEntry = entries.find(other => isSameFailure(other, entry));
  return [
    { ...entry, occurrenceCount: (previousEntry?.occurrenceCount ?? 0) + 1 },
    ...entries.filter(other => other !== previousEntry),
  ].slice(0, MAX_LOG_ENTRY_COUNT);
}

/** The latest unexpected errors, newest first. It holds no medical data. */
export class ErrorLog {
  private readonly enqueueTask = createTaskQueue();
  private entries: ErrorLogEntry[] | null = null;

  constructor(private readonly services: Pick<Services, 'clock' | 'logFile'>) {}

  /** `operation` must be a constant. If the file cannot be written, the entry stays in memory. */
  recordError(operation: string, error: unknown): void {
    const { clock, logFile } = this.services;
    const entry = createErrorLogEntry(operation, error, clock.getNow().getTime());
    this.enqueueTask(async () => {
      this.entries = addEntry(await this.loadEntries(), entry);
      await withTimeout(logFile.writeText(JSON.stringify(this.entries)));
    }).catch(() => {});
  }

  listEntries(): Promise<ErrorLogEntry[]> {
    return this.enqueueTask(() => this.loadEntries());
  }

  deleteEntries(): Promise<void> {
    return this.enqueueTask(() => {
      this.entries = [];
      return withTimeout(this.services.logFile.deleteFile());
    });
  }

  /** A missing or damaged file is an empty log. */
  private async loadEntries(): Promise<ErrorLogEntry[]> {
    this.entries ??= await withTimeout(this.services.logFile.readText())
      .then(text => z.array(errorLogEntrySchema).parse(JSON.parse(text)))
      .catch(() => []);
    return this.entries;
  }
}
