import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const SOURCE_DIRECTORY = fileURLToPath(
  new URL('../../src', import.meta.url),
);

/** Returns the path of `file` relative to src/, with forward slashes. */
export function getSourcePath(file) {
  return path.relative(SOURCE_DIRECTORY, file).replaceAll(path.sep, '/');
}

/** Returns the path, relative to src/, that `specifier` names in `importer`, or undefined for a package. */
export function resolveImport(importer, specifier) {
  return specifier.startsWith('.')
    ? getSourcePath(path.resolve(path.dirname(importer), specifier))
    : undefined;
}

/** Returns an ESLint visitor that calls `onImport` for each relative import, re-export and `import()`. */
export function visitImports(context, onImport) {
  const visit = node => {
    const specifier = node.source?.value;
    const target = specifier && resolveImport(context.filename, specifier);
    if (!target) return;
    const isTypeOnly = (node.importKind ?? node.exportKind) === 'type';
    onImport({ node: node.source, target, isTypeOnly });
  };
  return {
    ImportDeclaration: visit,
    ImportExpression: visit,
    ExportAllDeclaration: visit,
    ExportNamedDeclaration: visit,
  };
}
