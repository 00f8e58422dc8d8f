import { type Day, dayFromNumber, dayNumber } from './days';

// A spreadsheet stores a day as a serial number, which has no time zone.

/** 1 January 1970. */
const EPOCH_SERIAL = 25_569;
/** 31 December 2099. */
const LAST_SERIAL = 73_050;

export function getSerialFromDay(day: Day): number {
  return dayNumber(day) + EPOCH_SERIAL;
}

/** Drops the time of day. Returns undefined outside the years 1970 to 2099. */
export function getDayFromSerial(serial: number): Day | undefined {
  return serial >= EPOCH_SERIAL && serial <= LAST_SERIAL
    ? dayFromNumber(Math.floor(serial) - EPOCH_SERIAL)
    : undefined;
}
