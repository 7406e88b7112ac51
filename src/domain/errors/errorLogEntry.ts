import { z } from 'zod';

import { type ErrorFields, isDiskFullError, listCauses } from './errorCauses';
import { timestampSchema } from '../records/fieldSchemas';

const MAX_FRAME_COUNT = 3;
/** A class name or an enumerated code. It excludes sentences, ids and eScript codes. */
const IDENTIFIER_PATTERN = /^[A-Za-z_]{1,40}\d{0,4}$/;
const FRAME_PATTERN = /^ +at (?:async |new )?([\w.$]+) \(.*(:\d+:\d+)\)$/gm;

export const errorLogEntrySchema = z.object({
  /** Of the latest occurrence. */
  timestamp: timestampSchema,
  occurrenceCount: z.int().min(1),
  operation: z.string(),
  /** The name and code of the error and of each of its causes. */
  errors: z.array(z.string()),
  /** `function:line:column`, innermost first. */
  frames: z.array(z.string()),
});

export type ErrorLogEntry = z.infer<typeof errorLogEntrySchema>;

function identifyError({ name, code, problem, failure, message }: ErrorFields): string {
  return [name, code, problem, failure, isDiskFullError({ message }) && 'diskFull']
    .filter(value => typeof value === 'string' && IDENTIFIER_PATTERN.test(value))
    .join(' ');
}

function listFrames({ stack, message }: ErrorFields = {}): string[] {
  const frameLines = String(stack).replace(String(message), '');
  return [...frameLines.matchAll(FRAME_PATTERN)]
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName, position]) => `${functionName}${position}`);
}

/** Omits the message of `error`, which can quote a name, a code or a quantity. */
export function createErrorLogEntry(
  operation: string,
  error: unknown,
  timestamp: number,
): ErrorLogEntry {
  const causes = listCauses(error);
  return {
    timestamp,
    occurrenceCount: 1,
    operation,
    errors: causes.map(identifyError).filter(Boolean),
    frames: listFrames(causes.at(-1)),
  };
}
