const { version } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Told the runtime's version, Babel imports its helpers instead of copying them into each module.
    ['module:@react-native/babel-preset', { enableBabelRuntime: version }],
  ],
  plugins: [
    // zod re-exports namespaces, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Bundles only the Paper components that are imported.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
