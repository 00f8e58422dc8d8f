import { MemoryFirestore } from '../../../dev/cloud/memoryFirestore';
import { startOfDayMs } from '../../../src/domain/calendar/days';
import { TODAY } from './books';

export class MemoryServer extends MemoryFirestore {
  constructor() {
    super(startOfDayMs(TODAY));
  }
}
