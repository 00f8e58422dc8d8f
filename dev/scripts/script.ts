import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { constants } from 'node:os';
import { join, resolve } from 'node:path';
import { MissingPrerequisite } from './prerequisites';

export const ROOT = resolve(__dirname, '../..');

const cleanUps: (() => unknown)[] = [];
let ending = false;

/** Registers work for the script's end, however it comes. The last registered runs first. */
export function atEnd(cleanUp: () => unknown): void {
  cleanUps.push(cleanUp);
}

async function end(exitCode: number): Promise<void> {
  if (ending) return;
  ending = true;
  while (cleanUps.length > 0)
    await Promise.resolve().then(cleanUps.pop()).catch(console.error);
  process.exit(exitCode);
}

export function printFailure(error: unknown): void {
  if (ending) return;
  console.error(error instanceof MissingPrerequisite ? error.message : error);
}

/** Runs a script to its exit code. Whatever it started is stopped when it ends, fails or is interrupted. */
export function runScript(main: () => Promise<number | void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const)
    process.on(signal, () => end(128 + constants.signals[signal]));
  main().then(
    exitCode => end(exitCode ?? 0),
    error => {
      printFailure(error);
      return end(1);
    },
  );
}

/** A new folder that lasts as long as the script. */
export function scratchFolder(
  prefix: string,
  parent = join(ROOT, '.cache'),
): string {
  mkdirSync(parent, { recursive: true });
  const folder = mkdtempSync(join(parent, `${prefix}-`));
  atEnd(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs a program from node_modules and gives its exit code. */
export async function runTool(
  name: string,
  args: string[],
  env: Record<string, string>,
): Promise<number> {
  const tool = spawn(join(ROOT, 'node_modules/.bin', name), args, {
    cwd: ROOT,
    env: { ...process.env, NODE_ENV: 'test', ...env },
    stdio: 'inherit',
  });
  const exited = once(tool, 'exit');
  atEnd(() => tool.kill('SIGINT') && exited);
  await exited;
  return tool.exitCode ?? 1;
}
