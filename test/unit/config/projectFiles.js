import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '../../..');

export function readProjectFile(path) {
  return readFileSync(join(PROJECT_ROOT, path), 'utf8');
}

/** Returns the capture groups of each match of `pattern` in the TypeScript files under `directories`. */
export function findInSources(pattern, ...directories) {
  return directories.flatMap(directory =>
    readdirSync(join(PROJECT_ROOT, directory), { recursive: true })
      .filter(path => /\.tsx?$/.test(path))
      .map(path => readProjectFile(join(directory, path)))
      .flatMap(source => [...source.matchAll(pattern)])
      .map(match => match.slice(1)),
  );
}
