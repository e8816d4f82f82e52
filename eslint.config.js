const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each layer of `src/`, with the other layers that it may import. */
const LAYERS = {
  app: ['features'],
  features: ['widgets', 'hooks', 'ui', 'data', 'ports', 'core'],
  widgets: ['hooks', 'ui', 'data', 'ports', 'core'],
  hooks: ['data', 'ports', 'core'],
  ui: ['core'],
  data: ['ports', 'core'],
  platform: ['ui', 'data', 'ports', 'core'],
  ports: ['core'],
  core: [],
};

const OUTSIDE_IMPORTS = [
  { group: ['../*'], message: 'Use "@/…" to import from another folder of src.' },
  { group: ['**/dev/*', '**/test/*'], message: 'The app holds no stand-in.' },
];

function layerRules([layer, allowed]) {
  // A feature reaches its own parts by "./", so "@/features" could only be another feature.
  const reachable = layer === 'features' ? allowed : [layer, ...allowed];
  const group = Object.keys(LAYERS)
    .filter((other) => !reachable.includes(other))
    .map((other) => `@/${other}/*`);
  const message = `${layer} may import: ${allowed.join(', ') || 'no other layer'}.`;
  const paths = [
    { name: 'date-fns', message: 'Metro bundles a whole index: import "date-fns/<name>".' },
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'Metro bundles a whole index: import "lucide-react-native/icons/<name>".',
    },
  ];
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths, patterns: [...OUTSIDE_IMPORTS, { group, message }] },
      ],
    },
  };
}

const message = 'Hermes lacks this, though Node and Chromium have it.';
const HERMES_RULES = {
  'no-restricted-globals': ['error', { name: 'DOMParser', message }],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    ...[
      'Object.groupBy',
      'Map.groupBy',
      'Array.fromAsync',
      'crypto.randomUUID',
      'Intl.Segmenter',
      'Intl.PluralRules',
      'Intl.RelativeTimeFormat',
      'Intl.DisplayNames',
      'Intl.ListFormat',
    ].map((name) => {
      const [object, property] = name.split('.');
      return { object, property, message };
    }),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Property[key.name="notation"][value.value="compact"]', message },
  ],
};

module.exports = defineConfig([
  globalIgnores(['.build', 'dist', '**/.expo', '**/public/vendor', '**/android', '**/ios']),
  expo,
  {
    // TypeScript checks these, and much faster.
    rules: Object.fromEntries(
      ['no-unresolved', 'namespace', 'default', 'named', 'export']
        .concat('no-named-as-default', 'no-named-as-default-member')
        .map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['src/**', 'dev/**'], ignores: ['**/*.test.*'], rules: HERMES_RULES },
  {
    files: ['src/*'],
    rules: { 'no-restricted-imports': ['error', { patterns: OUTSIDE_IMPORTS }] },
  },
  ...Object.entries(LAYERS).map(layerRules),
]);
