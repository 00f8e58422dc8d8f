import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import {
  getSourcePath,
  resolveImport,
  SOURCE_DIRECTORY,
  visitImports,
} from './imports.mjs';

const getFeature = sourcePath => sourcePath?.match(/^screens\/([^/]+)/)?.[1];

/** Keyed by path and modification time, because an editor keeps ESLint running while files change. */
const fileImportCache = new Map();

function readFileImports(file) {
  const key = `${file}:${statSync(file).mtimeMs}`;
  if (!fileImportCache.has(key)) {
    const { importedFiles } = ts.preProcessFile(readFileSync(file, 'utf8'));
    fileImportCache.set(
      key,
      importedFiles.map(({ fileName }) => resolveImport(file, fileName)),
    );
  }
  return fileImportCache.get(key);
}

function readImportedFeatures(feature) {
  const directory = path.join(SOURCE_DIRECTORY, 'screens', feature);
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true })
    .filter(name => /\.tsx?$/.test(name))
    .flatMap(name => readFileImports(path.join(directory, name)))
    .flatMap(target => getFeature(target) ?? []);
}

/** Returns the features on a chain of imports from `start` to `end`, or undefined if there is none. */
function findImportChain(start, end, visited = new Set()) {
  if (start === end) return [end];
  if (visited.has(start)) return undefined;
  visited.add(start);
  for (const next of readImportedFeatures(start)) {
    const chain = findImportChain(next, end, visited);
    if (chain) return [start, ...chain];
  }
  return undefined;
}

export const noFeatureCycle = {
  meta: {
    type: 'problem',
    messages: {
      cycle:
        'Feature directories import each other: {{cycle}}. Move the shared part to src/components or src/hooks.',
    },
  },
  create(context) {
    const from = getFeature(getSourcePath(context.filename));
    return visitImports(context, ({ node, target }) => {
      const to = getFeature(target);
      if (!from || !to || from === to) return;
      const chain = findImportChain(to, from);
      if (!chain) return;
      const cycle = [from, ...chain].join(' → ');
      context.report({ node, messageId: 'cycle', data: { cycle } });
    });
  },
};
