const path = require('node:path');

/** Packages that ship Flow, JSX or ES modules, by the start of their name. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@mapbox',
  '@maplibre',
  '@notifee',
  '@react-native',
  '@shopify',
  'd3-',
  'expo',
  'internmap',
  'pbf',
  'react-native',
  'standard-navigation',
  'victory',
];

function createProject(platform) {
  const babelTransform = [
    '<rootDir>/__tests__/support/babelTransformer.js',
    {
      configFile: path.join(__dirname, 'babel.config.js'),
      caller: { name: 'metro', bundler: 'jest', platform },
      // Each test file then loads only the packages that its screens use.
      presets: [['babel-preset-expo', { lazyImports: true }]],
    },
  ];
  return {
    id: `sidehill-${platform}`,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The fake network needs the Node builds, which the `react-native` export condition hides.
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws'),
    },
    setupFiles: ['<rootDir>/__tests__/support/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpTests.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 600_000,
  // Each test file loads the whole app again, which adds over 100 MB to its worker's heap.
  workerIdleMemoryLimit: '1GB',
};
