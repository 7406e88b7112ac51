import type { StoredRecord } from '../records/storedRecord';

// A backup can be edited outside the app. These limits leave room for whatever the app later
// derives from its records, so that those stay valid too.

/** The longest ids that still fit `idSchema` inside the ids that are derived from them. */
const MAX_MEDICATION_ID_LENGTH = 100;
const MAX_PROFILE_ID_LENGTH = 120;
const MAX_PRESCRIPTION_ID_LENGTH = 150;

/** As a timestamp, the year 6429. It is odd, so a capped causal length still marks a live record. */
const MAX_INTEGER = 2 ** 47 - 1;
const MAX_DEPTH = 20;

export function hasBoundedIds({
  table,
  id,
  value,
  deviceId,
  causalLengths,
}: StoredRecord): boolean {
  // A profile id can be derived from a device id as it is from a medication id.
  if (
    [deviceId, ...Object.keys(causalLengths)].some(
      ({ length }) => length > MAX_MEDICATION_ID_LENGTH,
    )
  ) {
    return false;
  }
  switch (table) {
    case 'profiles':
      return id.length <= MAX_PROFILE_ID_LENGTH;
    case 'medications':
      return id.length <= MAX_MEDICATION_ID_LENGTH;
    case 'scripts':
      return !value || value.prescriptionId.length <= MAX_PRESCRIPTION_ID_LENGTH;
    default:
      return true;
  }
}

/** An unknown field is stored as it is, and `JSON.stringify` overflows the stack on deep nesting. */
export function hasBoundedDepth(content: unknown, maxDepth = MAX_DEPTH): boolean {
  if (typeof content !== 'object' || content === null) {
    return true;
  }
  return (
    maxDepth > 0 && Object.values(content).every(child => hasBoundedDepth(child, maxDepth - 1))
  );
}

/** Lowers, in place, each timestamp and counter that is too near its maximum for an edit to exceed it. */
export function capIntegers(content: object): void {
  for (const key of Object.keys(content)) {
    const child: unknown = Reflect.get(content, key);
    if (typeof child === 'object' && child !== null) {
      capIntegers(child);
    } else if (typeof child === 'number' && child > MAX_INTEGER) {
      Reflect.set(content, key, MAX_INTEGER);
    }
  }
}
