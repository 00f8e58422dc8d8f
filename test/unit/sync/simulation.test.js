import { seededRandom } from '../../../dev/random';
import { MemoryServer } from '../support/memoryCloud';
import { MINUTE_MS } from '../support/phones';
import { simulate } from '../support/syncSimulation';

// Edit ids break ties, so they too must come from the seed for a run to repeat.
let mockIds;
jest.mock('nanoid', () => ({
  customAlphabet: (alphabet, length) => () =>
    Array.from({ length }, () => mockIds.pick(alphabet)).join(''),
}));

const first = Number(process.env.SYNC_FIRST_SEED ?? 1);
const length = Number(process.env.SYNC_SEEDS ?? 200);

test.each(Array.from({ length }, (_, index) => first + index))(
  'three phones end with equal books and lose no version: seed %i',
  async seed => {
    mockIds = seededRandom(`ids ${seed}`);
    const random = seededRandom(`server ${seed}`);
    const server = new MemoryServer();
    // Tiny pages and batches, so that a small book is cut short between them.
    server.limits = { newest: 3, page: 5, push: random.pick([2, 4, 20]) };
    server.lagMs = () => random.pick([0, 0, 2 * MINUTE_MS]);
    await simulate(seed, server, 100);
  },
);
