/** What sync remembers about one record. An edit on this phone carries it over unchanged. */
export interface SyncMarks {
  /** The cloud's revision that this phone last saw, or 0. */
  rev: number;
  /** The latest edit whose time is by the server's clock, and that time. */
  stampedId: string;
  stampMs: number;
  /** The edits sent on top of `rev` with no answer yet. Any one of them may have arrived. */
  sending?: string[];
  /** When this phone last sent the record, by the server's clock. Absent once another phone's edit replaces it. */
  sentAtMs?: number;
}
