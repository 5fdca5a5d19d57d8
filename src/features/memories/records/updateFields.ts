import { isEqual } from 'es-toolkit/predicate/isEqual';
import { mapValues } from 'es-toolkit/object/mapValues';

import type { Field, FieldMap, FieldValues } from './types';

type FieldsOf<Values> = { [Name in keyof Values]: Field<Values[Name]> };

export function createFields<Values extends object>(values: Values, now: number): FieldsOf<Values> {
  return mapValues(values, (value) => ({ value, updatedAt: now })) as FieldsOf<Values>;
}

/**
 * Sets `values` on a record or an image, and returns `entry` itself when none differs. A changed
 * field gets a timestamp after its previous one, even when the clock has gone back.
 */
export function updateFields<Entry extends { fields: FieldMap }>(
  entry: Entry,
  values: Partial<FieldValues<Entry['fields']>>,
  now: number,
): Entry {
  let { fields } = entry;
  for (const [name, value] of Object.entries(values)) {
    if (value === undefined || isEqual(value, fields[name].value)) continue;
    const updatedAt = Math.max(now, fields[name].updatedAt + 1);
    fields = { ...fields, [name]: { value, updatedAt } };
  }
  return fields === entry.fields ? entry : { ...entry, fields };
}
