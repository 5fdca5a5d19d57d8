const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A feature imports only features before it.
const FEATURE_ORDER = [
  'images',
  'memories',
  'recognition',
  'suggestions',
  'sync',
  'backup',
  'editor',
  'imageEditor',
  'batch',
  'capture',
  'viewer',
  'montage',
  'navigation',
  'bulkEdit',
  'memoryDetail',
  'gallery',
  'timeline',
  'people',
  'search',
  'settings',
  'startup',
];

const importZones = [
  { target: './src', from: ['./dev', './test', './e2e', './bench'] },
  {
    target: ['./src/shared', './src/lib'],
    from: ['./src/features', './src/app', './src/platform'],
  },
  { target: './src/features', from: ['./src/app', './src/platform'] },
  { target: './src/app', from: './src/platform' },
  ...FEATURE_ORDER.slice(0, -1).map((name, index) => ({
    target: `./src/features/${name}`,
    from: FEATURE_ORDER.slice(index + 1).map((laterName) => `./src/features/${laterName}`),
  })),
];

const message = 'Hermes does not implement this.';
const missingHermesMembers = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Symbol: ['dispose', 'asyncDispose'],
  Uint8Array: ['fromBase64'],
};
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'document', 'FinalizationRegistry', 'Iterator', 'WebAssembly'].map(
      (name) => ({ name, message }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'toBase64', 'transfer', 'formatToParts'].map((property) => ({
      property,
      message,
    })),
    ...Object.entries(missingHermesMembers).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message },
    {
      // An iterator helper, such as map.keys().filter(...).
      selector:
        'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
      message,
    },
    { selector: 'MemberExpression[object.callee.property.name="matchAll"]', message },
  ],
};

const restrictedIndexImports = ['es-toolkit', 'lucide-react-native'].map((name) => ({
  name,
  message: 'Import each function or icon by its own path; Metro bundles the whole index.',
}));

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['build', 'android', 'ios', '**/.expo', 'dev/public/vendor', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,assets,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
        },
      ],
      // These parse every imported package, and TypeScript reports the same mistakes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...hermesRules,
      'no-restricted-imports': ['error', ...restrictedIndexImports],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // The worker imports a file that `npm run dev` copies into dev/public/vendor.
  { files: ['dev/public/*.mjs'], rules: { 'import/no-unresolved': 'off' } },
]);
