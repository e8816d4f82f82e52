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
  // Reading a global is slow in Jest's sandbox, and React and our loops read these all the time.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object', 'String'],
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

const TRANSFORMER = '<rootDir>/test/support/transformer.js';
const REQUIRE_CONTEXT = './test/support/native/require-context.js';

const node = (displayName, testMatch) => ({
  ...shared,
  displayName,
  transform: { '\\.[jt]sx?$': [TRANSFORMER, { compiler: 'babel' }] },
  testMatch,
});

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: '<rootDir>/test/support/native/resolver.js',
  transform: {
    [FOR_ESBUILD]: [TRANSFORMER, { compiler: 'esbuild', platform }],
    'src/root\\.tsx$': [TRANSFORMER, { compiler: 'babel', platform, plugins: [REQUIRE_CONTEXT] }],
    '\\.[jt]sx?$': [TRANSFORMER, { compiler: 'babel', platform }],
  },
  setupFilesAfterEnv: ['<rootDir>/test/support/native/setup.ts'],
  testMatch: ['**/*.test.tsx'],
});

module.exports = {
  // In `npm test`, the release build has the other half.
  maxWorkers: '50%',
  // The first render of the app compiles every screen.
  testTimeout: 120_000,
  projects: [
    node('unit', ['**/*.test.ts', '!**/test/release/*']),
    node('release', ['**/test/release/*.test.ts']),
    phone('ios'),
    phone('android'),
  ],
};
