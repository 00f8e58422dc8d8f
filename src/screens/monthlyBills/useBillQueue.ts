import { useState } from 'react';
import {
  getMonthlyBill,
  getOwnTemplate,
  getSettings,
  type MonthlyBill,
  saveBillOutcome,
  type Transaction,
} from '../../database';
import type { Month } from '../../domain/calendar/days';
import type { PartySummary } from '../../domain/ledger/partyList';
import {
  type BillOutcome,
  type BillProgress,
  type BillRun,
  getBillProgress,
} from '../../domain/messages/billQueue';
import type { MessageLanguage } from '../../domain/records';
import { useBook } from '../../hooks/useBook';
import { type QueryResult, useBookQuery } from '../../hooks/useBookQuery';
import {
  getMessageLanguage,
  getStandardTemplate,
} from '../../i18n/messageLanguages';
import { remindedAtMs } from '../../store/reminders';

export interface QueuedBill extends MonthlyBill {
  language: MessageLanguage;
  template: string;
}

interface BillQueue {
  progress: BillProgress;
  /** Undefined once every bill has an outcome. */
  currentPartyId?: string;
  /** Holds the previous bill until the current one is read. */
  billQuery: QueryResult<QueuedBill | undefined>;
  /** The customer whose bill was opened or skipped last. */
  previousParty?: PartySummary;
  /** Shows a bill out of turn. */
  selectParty(partyId: string): void;
  /** Stores the outcome of `bill`, which moves the queue on. */
  finishBill(bill: MonthlyBill, outcome: BillOutcome): Promise<void>;
}

async function readQueuedBill(
  tx: Transaction,
  partyId: string | undefined,
  month: Month,
): Promise<QueuedBill | undefined> {
  const bill = partyId && (await getMonthlyBill(tx, partyId, month));
  if (!bill) return undefined;
  const settings = await getSettings(tx);
  const language = getMessageLanguage(bill.party, settings?.reminderLanguage);
  const key = { kind: 'bill', language } as const;
  const template = (await getOwnTemplate(tx, key)) ?? getStandardTemplate(key);
  return { ...bill, language, template };
}

export function useBillQueue(
  debtors: readonly PartySummary[],
  run: BillRun,
): BillQueue {
  const book = useBook();
  const [selectedPartyId, selectParty] = useState<string>();
  const [previousPartyId, setPreviousPartyId] = useState<string>();
  const findDebtor = (partyId: string | undefined): PartySummary | undefined =>
    debtors.find(({ id }) => id === partyId);
  const { month } = run;
  const progress = getBillProgress(debtors, run);
  const currentPartyId =
    findDebtor(selectedPartyId)?.id ?? progress.nextPartyId;
  const billQuery = useBookQuery(
    tx => readQueuedBill(tx, currentPartyId, month),
    [currentPartyId, month],
  );
  return {
    progress,
    currentPartyId,
    billQuery,
    previousParty:
      previousPartyId === currentPartyId
        ? undefined
        : findDebtor(previousPartyId),
    selectParty,
    async finishBill(bill, outcome) {
      const partyId = bill.party.id;
      await book.write(tx => {
        if (outcome === 'opened') remindedAtMs(partyId).set(tx, tx.nowMs);
        return saveBillOutcome(tx, bill.month, partyId, outcome);
      });
      selectParty(undefined);
      setPreviousPartyId(partyId);
    },
  };
}
