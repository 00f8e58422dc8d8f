// Runs SYNC_SEEDS simulations from SYNC_FIRST_SEED. It is bundled, since it is several times slower in Jest's sandbox.
import { seededRandom } from '../../dev/random';
import { MemoryServer } from '../unit/support/memoryCloud';
import { MINUTE_MS } from '../unit/support/phones';
import { simulate } from './simulate';

const STEP_COUNT = 100;
const SEEDS_PER_REPORT = 500;

async function runSeed(seed) {
  // Edit ids break ties, so they too must come from the seed for a run to repeat.
  const idRandom = seededRandom(`ids ${seed}`);
  crypto.getRandomValues = bytes => {
    for (const index of bytes.keys()) bytes[index] = idRandom.between(0, 255);
    return bytes;
  };
  const random = seededRandom(`server ${seed}`);
  const server = new MemoryServer();
  // Tiny pages and batches, so that a small book is cut short between them.
  server.limits = { newest: 3, page: 5, push: random.pick([2, 4, 20]) };
  server.lagMs = () => random.pick([0, 0, 2 * MINUTE_MS]);
  await simulate(seed, server, { stepCount: STEP_COUNT, isInMemory: true });
}

async function runSeeds(firstSeed, seedCount) {
  let failureCount = 0;
  for (let doneCount = 1; doneCount <= seedCount; doneCount++) {
    const seed = firstSeed + doneCount - 1;
    try {
      await runSeed(seed);
    } catch (error) {
      failureCount++;
      process.exitCode = 1;
      console.error(`Seed ${seed} failed: ${error.stack}`);
    }
    if (doneCount % SEEDS_PER_REPORT === 0 || doneCount === seedCount)
      console.log(`${doneCount} seeds, ${failureCount} failed`);
  }
}

runSeeds(
  Number(process.env.SYNC_FIRST_SEED ?? 1),
  Number(process.env.SYNC_SEEDS ?? 50),
);
