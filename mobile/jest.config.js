const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'redux',
  'immer',
  'uuid',
];

function projectFor(platform) {
  // The preset's watch plugins belong to the top level, and Jest warns of them in a project.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [sources, [babel, options]] = Object.entries(preset.transform).find(
    ([, [name]]) => name === 'babel-jest',
  );
  return {
    ...preset,
    // Jest cannot run `import()`, by which the app loads its later screens and the socket.
    transform: {
      ...preset.transform,
      [sources]: [babel, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }],
    },
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', ...preset.moduleNameMapper },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 60_000 };
