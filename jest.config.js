const esmPackages = [
  '@exodus',
  'nanoid',
  '@noble',
  'quick-lru',
  'p-limit',
  'yocto-queue',
];
const phonePackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@sentry',
  '@bam.tech',
  '@dr.pogodin',
  'gifted-charts-core',
  'react-freeze',
  '@?firebase/',
];
const compile = packages => [`node_modules/(?!(${packages.join('|')}))`];

const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: compile(esmPackages),
};

const onPhone = platform => ({
  displayName: platform,
  roots: ['<rootDir>/test/phone'],
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: '<rootDir>/test/phone/support/resolver.js',
  setupFiles: [
    '<rootDir>/test/phone/support/platformConstants.js',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/phone/support/nativeModules.js',
  ],
  transform: {
    // Metro handles `import()` itself. Jest needs it turned into `require`.
    '^.+\\.(js|mjs|ts|tsx)$': [
      'babel-jest',
      { plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: compile([...esmPackages, ...phonePackages]),
});

module.exports = {
  // On a new machine, the first test that renders the app also waits for Babel to compile all of it.
  testTimeout: 900_000,
  projects: [
    {
      ...onNode,
      displayName: 'unit',
      roots: ['<rootDir>/test/unit'],
      // Looking up a global is slow in Jest's sandbox, and the property tests do it millions of times.
      sandboxInjectedGlobals: [
        'Array',
        'Boolean',
        'JSON',
        'Map',
        'Math',
        'Number',
        'Object',
        'Promise',
        'Reflect',
        'Set',
        'String',
        'Symbol',
      ],
    },
    // The rules' test library needs the SDK's Node build.
    { ...onNode, displayName: 'rules', roots: ['<rootDir>/test/cloud/rules'] },
    {
      ...onPhone('ios'),
      displayName: 'cloud',
      roots: ['<rootDir>/test/cloud'],
      testPathIgnorePatterns: ['<rootDir>/test/cloud/rules'],
      setupFiles: [
        '<rootDir>/test/phone/support/platformConstants.js',
        '<rootDir>/test/cloud/support/networking.js',
      ],
    },
    onPhone('android'),
    onPhone('ios'),
  ],
};
