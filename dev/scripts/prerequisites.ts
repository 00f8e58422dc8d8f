import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Its message is one line that names what is missing and how to supply it. */
export class MissingPrerequisite extends Error {}

export function findOnPath(...names: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return names
    .flatMap(name => folders.map(folder => join(folder, name)))
    .find(path => existsSync(path));
}

export function chromiumPath(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    findOnPath('chromium', 'chromium-browser', 'google-chrome');
  if (path && existsSync(path)) return path;
  throw new MissingPrerequisite(
    'Chromium is missing: put it on PATH, or set CHROMIUM_PATH to its program.',
  );
}
