import { Platform } from 'react-native';

import { version } from '../../../package.json';
import type { ErrorLogEntry } from '../../domain/errors/errorLogEntry';

/** "SyncError unavailable < TimeoutError" */
export function formatErrorChain({ errors }: ErrorLogEntry): string {
  return errors.join(' < ');
}

function formatEntry(entry: ErrorLogEntry): string {
  const { timestamp, operation, occurrenceCount, frames } = entry;
  return [
    `${new Date(timestamp).toISOString()} ${operation} (${occurrenceCount})`,
    formatErrorChain(entry),
    ...frames.map(frame => `  at ${frame}`),
  ].join('\n');
}

/** Returns the text that the user shares. Its reader is a developer, so it is not translated. */
export function formatErrorLog(entries: readonly ErrorLogEntry[]): string {
  const heading = `Daysworth ${version}, ${Platform.OS} ${Platform.Version}`;
  return [heading, ...entries.map(formatEntry)].join('\n\n');
}
