import { getSourcePath, visitImports } from './imports.mjs';

/** Directories of src/. Each imports only from itself and from the rows below its own. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store', 'services'],
  ['sync', 'reports', 'import', 'api'],
  ['i18n'],
  ['database'],
  ['constants/strings'],
  ['domain'],
  ['constants', 'utils'],
];

/** Directories whose types may be imported against the order, and the lowest layer that may do so. */
const LOWEST_TYPE_IMPORTER = {
  navigation: 'hooks',
  services: 'database',
  api: 'sync',
  sync: 'api',
};

const getLayer = sourcePath =>
  LAYERS.flat().find(layer => `${sourcePath}/`.startsWith(`${layer}/`));

const getDepth = layer => LAYERS.findIndex(row => row.includes(layer));

function findViolation(from, to, isTypeOnly) {
  if (!to || from === to) return undefined;
  if (isTypeOnly && getDepth(from) <= getDepth(LOWEST_TYPE_IMPORTER[to]))
    return undefined;
  if (to === 'services' && !isTypeOnly) return 'injected';
  return getDepth(from) < getDepth(to) ? undefined : 'order';
}

export const layerOrder = {
  meta: {
    type: 'problem',
    messages: {
      order:
        'src/{{from}} must not import src/{{to}}. See Layers in docs/architecture.md.',
      injected:
        'Services are injected: use `import type` for src/services, and take the implementation as a parameter.',
      unknown: 'Add the directory of this file to dev/lint/layerOrder.mjs.',
    },
  },
  create(context) {
    const from = getLayer(getSourcePath(context.filename));
    if (!from)
      return {
        Program: node => context.report({ node, messageId: 'unknown' }),
      };
    return visitImports(context, ({ node, target, isTypeOnly }) => {
      const to = getLayer(target);
      const messageId = findViolation(from, to, isTypeOnly);
      if (messageId) context.report({ node, messageId, data: { from, to } });
    });
  },
};
