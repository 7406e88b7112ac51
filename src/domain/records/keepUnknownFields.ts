import { mapValues, omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import type { RecordChange } from './recordChange';
import { type Entity, TABLES } from './tables';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** `known` is `stored` without the fields that the schema lacks. */
function copyUnknownFields(next: unknown, stored: unknown, known: unknown): unknown {
  if (isEqual(next, known)) {
    return stored;
  }
  if (Array.isArray(next) && Array.isArray(stored) && Array.isArray(known)) {
    // A string or a number has no fields, and a list of them can be long.
    return next.map(element =>
      typeof element === 'object'
        ? (stored[known.findIndex(other => isEqual(other, element))] ?? element)
        : element,
    );
  }
  if (isObject(next) && isObject(stored) && isObject(known)) {
    return {
      ...omit(stored, Object.keys(known)),
      ...mapValues(next, (value, name) => copyUnknownFields(value, stored[name], known[name])),
    };
  }
  return next;
}

/** Returns `change` with the fields of `storedValue` that only a later release's schema has. */
export function keepUnknownFields(change: RecordChange, storedValue: Entity | null): RecordChange {
  if (!change.value || !storedValue) {
    return change;
  }
  const knownValue = TABLES[change.table].schema.safeParse(storedValue).data;
  const value = copyUnknownFields(change.value, storedValue, knownValue);
  return { ...change, value } as RecordChange;
}
