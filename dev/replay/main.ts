import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { replay } from './replay';

async function main(path: string | undefined): Promise<void> {
  if (!path) throw new Error('Usage: npm run -s replay -- FILE');
  // npm moves to the project's root; the path was typed in the folder that it came from.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', path));
  console.log(
    JSON.stringify(
      await replay(JSON.parse(new TextDecoder().decode(bytes))),
      null,
      2,
    ),
  );
}

main(process.argv[2]).catch((error: Error) => {
  console.error(`replay: ${error.message}`);
  process.exitCode = 1;
});
