// Runs the tests of one scenario file, and sends each result to the parent process.
import { symbolicateText } from '../runtime/bundle';
import { phones, platform, tests } from './scenario';

export interface TestResult {
  title: string;
  durationMs: number;
  failure?: string;
  declaredRoutes: string[];
  visitedRoutes: string[];
}

const RUNTIME_FRAME = /^ +at .*(test\/release\/runtime\/|node:).*\n?/gm;

function describeFailure(error: unknown): string {
  const stack = String(Object(error).stack ?? error).replace(RUNTIME_FRAME, '');
  const screens = phones
    .filter(phone => phone.isLaunched())
    .map(
      (phone, index) =>
        `Screen of phone ${index + 1}: ${phone.describeScreen()}`,
    );
  return [symbolicateText(stack, platform).trimEnd(), ...screens].join('\n\n');
}

async function runTests(scenarioPath: string, titlePattern: RegExp) {
  require(scenarioPath);
  for (const { title, run } of tests) {
    if (!titlePattern.test(title)) continue;
    const startMs = performance.now();
    const failure = await run().then(() => undefined, describeFailure);
    const routes = phones.splice(0).map(phone => phone.routes);
    const result: TestResult = {
      title,
      durationMs: performance.now() - startMs,
      failure,
      declaredRoutes: routes.flatMap(({ declared }) => [...declared]),
      visitedRoutes: routes.flatMap(({ visited }) => [...visited]),
    };
    process.send!(result);
  }
  process.exitCode = 0;
}

// A test that awaits a promise which never settles lets Node exit early.
process.exitCode = 1;
Error.stackTraceLimit = 20;
const [scenarioPath, titlePattern] = process.argv.slice(2);
void runTests(scenarioPath!, new RegExp(titlePattern!));
