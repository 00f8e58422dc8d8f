// Resolves a package to the entry file that Metro bundles. By default Jest follows `main`, which is often another build.
const { relative } = require('node:path');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');
const { packages } = require('../../../package-lock.json');

const PROJECT_ROOT = `${__dirname}/../../..`;
const METRO_MAIN_FIELDS = ['react-native', 'browser', 'main'];
const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** True inside a package that never runs on a phone, such as firebase-admin. */
function isInDevDependency(directory) {
  const match = PACKAGE_DIRECTORY.exec(relative(PROJECT_ROOT, directory));
  return Boolean(match && packages[match[0]]?.dev);
}

function selectMetroEntry(manifest) {
  const main = METRO_MAIN_FIELDS.map(field => manifest[field]).find(
    entry => typeof entry === 'string',
  );
  return { ...manifest, main };
}

module.exports = function resolveModule(request, options) {
  if (isInDevDependency(options.basedir))
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  return resolveForReanimated(request, {
    ...options,
    packageFilter: selectMetroEntry,
  });
};
