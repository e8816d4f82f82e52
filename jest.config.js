const { availableParallelism } = require('node:os');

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
];

/** Those among them that hold Flow types, or worklets whose closures Reanimated must see. */
const NEEDING_BABEL = [
  'react-native',
  '@react-native',
  '@gorhom',
  'react-native-gesture-handler',
  'react-native-reanimated/lib/module/hook',
  'react-native-reorderable-list',
];

/** The other libraries, and our plain TypeScript, which the unit tests already run through Babel. */
const FOR_ESBUILD = [
  `/node_modules/(?!(${NEEDING_BABEL.join('|')})/).+\\.m?[jt]sx?$`,
  '/(src/core|src/data|dev/youtube)/.+\\.ts$',
].join('|');

const shared = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED.join('|')}))`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
    // Large, and compiled already.
    '/node_modules/react-native/Libraries/Renderer/implementations/',
    '/node_modules/react-native-(screens|svg)/lib/commonjs/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/(.build|dist)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@assets/(.*)$': '<rootDir>/assets/$1' },
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: '<rootDir>/test/support/native/resolver.js',
  transform: {
    [FOR_ESBUILD]: ['<rootDir>/test/support/native/esbuild.js', { platform }],
    'src/root\\.tsx$': ['babel-jest', { plugins: ['./test/support/native/require-context.js'] }],
  },
  setupFilesAfterEnv: ['<rootDir>/test/support/native/setup.ts'],
  testMatch: ['**/*.test.tsx'],
});

module.exports = {
  // Jest leaves a core free, which on two cores is half of them.
  maxWorkers: Math.min(4, availableParallelism()),
  // The first render of the app compiles every screen.
  testTimeout: 120_000,
  projects: [
    { ...shared, displayName: 'unit', testMatch: ['**/*.test.ts', '!**/test/release/*'] },
    { ...shared, displayName: 'release', testMatch: ['**/test/release/*.test.ts'] },
    phone('ios'),
    phone('android'),
  ],
};
