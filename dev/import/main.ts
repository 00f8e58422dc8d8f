import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { i18n } from '../../src/i18n';
import { ImportFileError } from '../../src/import/limits';
import { describeRefusal } from '../../src/import/texts';
import { importFile } from './importFile';

async function main(path: string | undefined): Promise<void> {
  if (!path) throw new Error('Usage: npm run -s import -- FILE');
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', path));
  console.log(JSON.stringify(await importFile(bytes, basename(path)), null, 2));
}

main(process.argv[2]).catch((error: Error) => {
  console.error(
    error instanceof ImportFileError
      ? describeRefusal(i18n.getFixedT('en'), error)
      : `import: ${error.message}`,
  );
  process.exitCode = 1;
});
