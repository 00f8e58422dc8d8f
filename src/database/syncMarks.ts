/** What to verify about a record once a pull is complete. They are stored with the record, so they cannot be lost apart from it. */
export interface ConsistencyChecks {
  /** The business's currency, or a party's type or credit limit, may disagree with other records. */
  mismatch?: true;
  /** Another phone deleted this party, perhaps without having seen this phone's entries. */
  deletedElsewhere?: true;
  /** The party's ledger changed after this phone deleted it. */
  unseenChange?: true;
  /** A count may disagree with its difference entry. `unseenMinor` holds only for the count that was taken at `createdAt`. */
  difference?: { createdAt: number; unseenMinor: number };
}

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
  /** This phone deleted the record, and another phone's repair has since replaced that version. */
  deletedHere?: true;
  /** Another phone's edit that this phone took from a job's journal, and sends on its behalf. */
  relayedId?: string;
  /** The latest edits that reached the cloud and then lost a conflict. Every revision carries them. */
  lostEditIds?: string[];
  /** The head's `planVersion` when the rules refused a record that needs Premium. It waits for another plan, and is not listed as refused. */
  refusedPlanVersion?: number;
  checks?: ConsistencyChecks;
}
