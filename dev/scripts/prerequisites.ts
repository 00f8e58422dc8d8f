import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Its message is one line that names what is missing and how to supply it. */
export class MissingPrerequisite extends Error {}

function findOnPath(...names: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return names
    .flatMap(name => folders.map(folder => join(folder, name)))
    .find(path => existsSync(path));
}

function required(path: string | undefined, ifMissing: string): string {
  if (path && existsSync(path)) return path;
  throw new MissingPrerequisite(ifMissing);
}

export function chromiumPath(): string {
  return required(
    process.env.CHROMIUM_PATH ??
      findOnPath('chromium', 'chromium-browser', 'google-chrome'),
    'Chromium is missing: put it on PATH, or set CHROMIUM_PATH to its program.',
  );
}

/** The Firebase CLI, provided that the Java its Firestore emulator runs on is there too. */
export function firebasePath(): string {
  const path = required(
    findOnPath('firebase'),
    'The Firebase CLI is missing: put `firebase` on PATH (https://firebase.google.com/docs/cli).',
  );
  required(
    findOnPath('java'),
    'Java is missing: the Firestore emulator needs `java` on PATH.',
  );
  return path;
}
