import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

test('three phones end with equal, consistent books and lose no version', async () => {
  const { stdout } = await promisify(execFile)('npm', [
    'run',
    '-s',
    'simulate',
  ]);

  expect(stdout).toMatch(/ seeds, 0 failed\n$/);
}, 600_000);
