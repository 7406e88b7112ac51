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

/** SQLite and Android's file system report the condition only in the message. */
const DISK_FULL_PATTERN = /disk (is )?full|SQLITE_FULL|ENOSPC|no space left/i;
/** iOS localises the message. These are `NSFileWriteOutOfSpaceError` and `ENOSPC` in react-native-fs. */
const IOS_DISK_FULL_CODES = ['ENSCOCOAERRORDOMAIN640', 'ENSPOSIXERRORDOMAIN28'];

export function isDiskFullError(error: unknown): boolean {
  return listCauses(error).some(
    ({ message, code }) =>
      DISK_FULL_PATTERN.test(String(message)) || IOS_DISK_FULL_CODES.includes(String(code)),
  );
}
