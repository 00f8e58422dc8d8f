import { readFile } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import type { BookFile } from './bookFile';
import { replay } from './replay';

// npm moves to the project's root; a path was typed in the directory that it came from.
const WORKING_DIRECTORY = process.env.INIT_CWD ?? '.';

async function readJson<Value>(path: string): Promise<Value> {
  return JSON.parse(new TextDecoder().decode(await readFile(path)));
}

/** `storePath` is relative to the book file or, if nothing is there, to the working directory. */
function resolveStorePath(bookPath: string, storePath: string): string {
  const besideBook = resolve(dirname(bookPath), storePath);
  return existsSync(besideBook)
    ? besideBook
    : resolve(WORKING_DIRECTORY, storePath);
}

async function main(path: string | undefined): Promise<void> {
  if (!path) throw new Error('Usage: npm run -s replay -- FILE');
  const bookPath = resolve(WORKING_DIRECTORY, path);
  const file = await readJson<BookFile>(bookPath);
  const storedValues = file.store
    ? await readJson<Record<string, string>>(
        resolveStorePath(bookPath, file.store),
      )
    : undefined;
  console.log(JSON.stringify(await replay(file, storedValues), null, 2));
}

main(process.argv[2]).catch((error: Error) => {
  console.error(`replay: ${error.message}`);
  process.exitCode = 1;
});
