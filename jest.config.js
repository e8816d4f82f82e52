/** Packages that ship only ES modules or untranspiled React Native code. */
const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@rnmapbox',
  '@gorhom',
  '@op-engineering',
  'lucide-react-native',
  'supercluster',
  'kdbush',
  '@scure',
  '@placemarkio',
];

const shared = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED.join('|')}))`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/(.build|dist)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@assets/(.*)$': '<rootDir>/assets/$1' },
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: {
    '\\.mjs$': 'babel-jest',
    'src/root\\.tsx$': ['babel-jest', { plugins: ['./test/support/native/require-context.js'] }],
  },
  setupFilesAfterEnv: ['<rootDir>/test/support/native/setup.ts'],
  testMatch: ['**/*.test.tsx'],
});

module.exports = {
  // The first render of the app compiles every screen.
  testTimeout: 120_000,
  projects: [
    { ...shared, displayName: 'unit', testMatch: ['**/*.test.ts', '!**/test/release/*'] },
    { ...shared, displayName: 'release', testMatch: ['**/test/release/*.test.ts'] },
    phone('ios'),
    phone('android'),
  ],
};
