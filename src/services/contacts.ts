export interface Contact {
  name: string;
  /** As the address book has it. */
  phone?: string;
}

export type ContactPick =
  | { status: 'picked'; contact: Contact }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface Contacts {
  /** Asks for permission if need be, then opens the phone's contact picker. */
  pick(): Promise<ContactPick>;
}
