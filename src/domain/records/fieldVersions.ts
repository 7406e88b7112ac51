import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';

import { DEFAULT_VERSION, isNewerVersion, recordVersionSchema } from './recordVersion';
import type { FieldMergeRules } from './tables';
import { getOwnValue } from '../collections';

const fieldVersionSchema = recordVersionSchema.extend({
  /** Version 1 wrote a record whole, so the user may not have edited this field. */
  isAssumed: z.literal(true).optional(),
});

type FieldVersion = z.infer<typeof fieldVersionSchema>;

export const fieldVersionsSchema = z.record(z.string(), fieldVersionSchema);

/**
 * Keyed by field name, or by `field/element` for an element that was added to or removed from a set.
 * An absent key has `DEFAULT_VERSION`.
 */
export type FieldVersions = z.infer<typeof fieldVersionsSchema>;

type VersionedValue = { value: object | null; fieldVersions?: FieldVersions };
type LiveValue = { value: object; fieldVersions: FieldVersions };
type Fields = Map<string, unknown>;

/** Returns the parts of `value` that merge separately, under the keys of `FieldVersions`. */
function splitFields({ setFields }: FieldMergeRules, value: object | null): Fields {
  return new Map(
    Object.entries(value ?? {}).flatMap(([name, fieldValue]) =>
      setFields?.includes(name)
        ? fieldValue.map((element: string) => [`${name}/${element}`, element])
        : [[name, fieldValue]],
    ),
  );
}

/** The inverse of `splitFields`. Sets are sorted, so that every device stores equal arrays. */
function joinFields({ setFields = [] }: FieldMergeRules, fields: Fields): object {
  const entries = [...fields];
  const findSetName = (key: string) => setFields.find(name => key.startsWith(`${name}/`));
  const listElements = (name: string) =>
    entries.filter(([key]) => findSetName(key) === name).map(([, element]) => element);
  return Object.fromEntries([
    ...entries.filter(([key]) => !findSetName(key)),
    ...setFields.map(name => [name, listElements(name).sort()]),
  ]);
}

function getFieldVersion({ fieldVersions = {} }: VersionedValue, key: string): FieldVersion {
  return getOwnValue(fieldVersions, key) ?? DEFAULT_VERSION;
}

function isKnownEdit({ isAssumed, updatedAt }: FieldVersion): boolean {
  return !isAssumed && updatedAt > DEFAULT_VERSION.updatedAt;
}

/** A device on version 1 cannot read a later version's edit, so its writes never override one. */
function isWinningVersion(candidate: FieldVersion, current: FieldVersion): boolean {
  return isKnownEdit(candidate) === isKnownEdit(current)
    ? isNewerVersion(candidate, current)
    : isKnownEdit(candidate);
}

/** Gives `version` to each field of `value` that differs from `current`. */
export function writeFields(
  rules: FieldMergeRules,
  value: object,
  version: FieldVersion,
  current?: VersionedValue,
): LiveValue {
  const { coupledFields = [], defaultValue = {} } = rules;
  const fields = splitFields(rules, value);
  const currentFields = splitFields(rules, current?.value ?? defaultValue);
  const editedKeys = [...fields.keys(), ...currentFields.keys()]
    .filter(key => !isEqual(fields.get(key), currentFields.get(key)))
    .flatMap(key => (coupledFields.includes(key) ? coupledFields : key));
  return {
    value: joinFields(rules, fields),
    fieldVersions: {
      ...current?.fieldVersions,
      ...Object.fromEntries(editedKeys.map(key => [key, version])),
    },
  };
}

/** Takes each field from the side that wrote it later, and from `newer` if neither did. */
export function mergeFields(
  rules: FieldMergeRules,
  newer: VersionedValue,
  older: VersionedValue,
): LiveValue {
  const fields = splitFields(rules, newer.value);
  const olderFields = splitFields(rules, older.value);
  const winningEntries = Object.entries(older.fieldVersions ?? {}).filter(([key, version]) =>
    isWinningVersion(version, getFieldVersion(newer, key)),
  );
  for (const [key] of winningEntries) {
    if (olderFields.has(key)) {
      fields.set(key, olderFields.get(key));
    } else {
      fields.delete(key);
    }
  }
  return {
    value: joinFields(rules, fields),
    fieldVersions: { ...newer.fieldVersions, ...Object.fromEntries(winningEntries) },
  };
}
