const esmPackages = ['nanoid', '@noble'];
const phonePackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  '@gorhom',
  '@sentry',
  '@bam.tech',
  '@dr.pogodin',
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

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...onNode, displayName: 'unit', roots: ['<rootDir>/test/unit'] },
    { ...onNode, displayName: 'cloud', roots: ['<rootDir>/test/cloud'] },
    {
      displayName: 'phone',
      roots: ['<rootDir>/test/phone'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      transformIgnorePatterns: compile([...esmPackages, ...phonePackages]),
    },
  ],
};
