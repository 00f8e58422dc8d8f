/** The fields in which two versions of a record differ, apart from the stamp of the edit itself. */
export function differingFields<Version extends object>(
  a: Version,
  b: Version,
): (keyof Version)[] {
  const fields = Object.keys({ ...a, ...b }).filter(
    field => field !== 'updatedAt' && field !== 'editId',
  ) as (keyof Version)[];
  return fields.filter(field => a[field] !== b[field]);
}
