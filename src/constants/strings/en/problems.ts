import { BIN_DAYS } from '../../../domain/records/bin';
import { FREE_ACCOUNTS } from '../../../domain/plans/limits';
import {
  MAX_ALLOCATIONS,
  MAX_CREDIT_DAYS,
  MAX_NAME,
  MAX_NOTE,
  MAX_PHOTOS,
  MAX_REFERENCE,
  MAX_TEMPLATE_LENGTH,
} from '../../../domain/records';
import type { ProblemCode } from '../../../domain/records/refusal';
import { MAX_ROUND_ENTRIES } from '../../../domain/repeats/round';

export const problems: Record<ProblemCode, string> = {
  invalid: 'This is not something the book can hold. Check it and try again.',
  amountEmpty: 'Enter an amount.',
  amountNotNumber: 'Use only digits, a decimal point, and + − × ÷ %.',
  amountUnfinished:
    'The sum is unfinished. Each + − × ÷ needs a number on both sides.',
  amountDivideByZero: 'An amount cannot be divided by 0.',
  amountPercentAlone:
    'A percentage needs an amount, as in 1000 − 10% or 500 × 5%.',
  amountGrouping:
    'The commas, points or spaces are unclear. Type just the digits and one decimal point.',
  amountDecimals: 'That has too many decimals for this currency.',
  amountWholeOnly: 'This currency has no decimals. Enter a whole amount.',
  amountNotPositive: 'The amount must be more than 0.',
  amountTooLarge: 'The amount can be at most 99,999,999.99.',
  amountTooLong: 'That sum is too long. Split it into two entries.',
  noteCountInvalid: 'Enter how many of each note, as a whole number.',
  ownerOnly: 'Only the owner can do that.',
  samePin: 'Your PIN and your helper’s must be different. Choose another.',
  nameEmpty: 'Enter a name.',
  nameTooLong: `A name can have at most ${MAX_NAME} characters.`,
  nameTaken: 'That name is already in the list.',
  namesakeInBook: 'Another one now has this name. Rename that one first.',
  noteTooLong: `This can have at most ${MAX_NOTE} characters.`,
  phoneInvalid:
    'Enter a number of 4 to 15 digits, or two with a / between them.',
  upiInvalid: 'A UPI id looks like name@bank.',
  templateTooLong: `A message can have at most ${MAX_TEMPLATE_LENGTH} characters.`,
  templateNeedsAmount:
    'Keep {amount} in the message, so that each customer gets their own figure.',
  placeholderUnknown:
    'Use { } only for {name}, {amount}, {details}, {payment}, {shop} and {month}.',
  logoNeedsPremium: 'A new logo needs Premium.',
  logoUnreadable: 'That picture could not be read. Choose another.',
  billTooLong: 'A bill has too many entries for one PDF. Send it as a message.',
  creditDaysInvalid: `Enter a whole number of days, from 0 to ${MAX_CREDIT_DAYS}.`,
  currencyUnknown: 'Choose a currency from the list.',
  currencyFixed: 'The currency is fixed once the book has entries.',
  currencyHasLimits:
    'Remove the credit limits first: they are in the old currency.',
  dateInvalid:
    'Choose a date from the year 2000 on, and check the phone’s own date.',
  dateInFuture: 'The date cannot be after today.',
  dueBeforeDate: 'The due date cannot be before the entry date.',
  referenceTooLong: `This number can have at most ${MAX_REFERENCE} characters.`,
  tooManyBills: `One payment can be for at most ${MAX_ALLOCATIONS} chosen bills.`,
  allocationsTooLarge: 'The chosen bills add up to more than this payment.',
  mergeTypesDiffer:
    'A customer and a supplier cannot be merged: their money goes opposite ways.',
  partyNeeded: 'Choose a customer or supplier.',
  partyInBin: 'That customer or supplier is in the bin. Restore them first.',
  partyTypeFixed: 'Customer or supplier is fixed once there are entries.',
  accountNeeded: 'Choose an account.',
  accountArchived: 'That account is archived. Choose another.',
  accountLimit: `The free plan has ${FREE_ACCOUNTS} active accounts. Archive one first.`,
  sameAccount: 'Choose two different accounts.',
  mainCashFixed: 'The main cash account always stays, as a cash account.',
  categoryNeeded: 'Choose a category.',
  categoryArchived: 'That category is archived. Choose another.',
  quantityInvalid: 'Enter a quantity such as 2 or 1.5, up to 9,999.',
  weekdayNeeded: 'Choose at least one day of the week.',
  endBeforeStart: 'The last day cannot be before the first.',
  roundTooLarge: `At most ${MAX_ROUND_ENTRIES} entries can be recorded at once. Tick fewer days.`,
  inUse: 'This has entries, so it can be archived but not deleted.',
  tooManyPhotos: `An entry can have at most ${MAX_PHOTOS} photos.`,
  photoTooLarge: 'That photo is over 2 MB even when shrunk. Take it again.',
  notFound: 'This is no longer in the book.',
  entryInBin: 'This entry is in the bin. Restore it first.',
  openingExists:
    'This account already has an opening balance. Change that one instead.',
  differenceExists:
    'That day already has a drawer difference. Count the day again to change it.',
  entryOtherCurrency:
    'This entry is in another currency than your book. Enter it again.',
  entryOtherPartyType:
    'This ledger has changed between customer and supplier since this entry was made. Enter it again.',
  leftBin: `This left the bin after ${BIN_DAYS} days.`,
};
