import isEqual from 'fast-deep-equal';

/** The fields in which two versions of a record differ, apart from the stamp of the edit itself. */
export function differingFields<Version extends object>(
  a: Version,
  b: Version,
): (keyof Version)[] {
  const fields = Object.keys({ ...a, ...b }).filter(
    field => field !== 'updatedAt' && field !== 'editId',
  ) as (keyof Version)[];
  return fields.filter(field => !isEqual(a[field], b[field]));
}

/** Returns the fields of `edited` that differ from `initial`. A field that was removed is `undefined`. */
export function getChanges<Fields extends object>(
  initial: Fields,
  edited: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const field of differingFields(initial, edited))
    changes[field] = edited[field];
  return changes;
}
