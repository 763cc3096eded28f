const { availableParallelism } = require('node:os');

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@sentry',
  'lucide-react-native',
  'standard-navigation',
];

function createProject(platform, roots) {
  const babelTransform = [
    'babel-jest',
    {
      configFile: require.resolve('./babel.config.js'),
      plugins: ['@babel/plugin-transform-dynamic-import'],
      caller: { name: 'metro', bundler: 'metro', platform },
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    setupFilesAfterEnv: ['<rootDir>/../test/app/setup.ts'],
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['<rootDir>/src', '<rootDir>/../test/app']),
    createProject('android', ['<rootDir>/src/platform']),
  ],
  globalSetup: '<rootDir>/../test/app/globalSetup.cjs',
  globalTeardown: '<rootDir>/../test/app/globalTeardown.cjs',
  // The default leaves one core idle.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 120_000,
};
