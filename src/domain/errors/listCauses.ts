const MAX_CAUSE_COUNT = 5;

/** A rejection from a native module is not always an `Error` instance. */
export type ErrorFields = Partial<Record<string, unknown>>;

/** Returns `error` followed by the chain of its causes. */
export function listCauses(error: unknown, maxCount = MAX_CAUSE_COUNT): ErrorFields[] {
  if (typeof error !== 'object' || error === null || maxCount === 0) {
    return [];
  }
  const fields: ErrorFields = error;
  return [fields, ...listCauses(fields.cause, maxCount - 1)];
}
