/** What sync remembers about one record. An edit on this phone carries it over unchanged. */
export interface SyncMarks {
  /** The cloud's revision that this phone last saw. */
  rev: number;
}
