const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const typescriptEslint = require('typescript-eslint');

const RELEASE_FILES = ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts', 'registerApp.tsx'];
const TEST_FILES = ['**/__tests__/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '^@(dev|tests)/|^[./]+/(dev|tests)/|^react-native-web|^react-dom',
  message: 'Release code must not import development code.',
};
const BARREL_IMPORTS = {
  regex: '^(date-fns|@expo/vector-icons)$',
  message: 'Import by subpath: Metro does not tree-shake.',
};
const NATIVE_MODULE_IMPORTS = {
  regex:
    '^(expo$|expo-(?!linear-gradient|status-bar|font)|@notifee/|@react-native-(async-storage|community)/)',
  message: 'Only src/services imports native modules with side effects.',
};
const FRAMEWORK_IMPORTS = {
  regex:
    '^(react|redux|@reduxjs|@react-|expo|@expo)|^@/(components|hooks|navigation|screens|services|store|theme)',
  message: 'src/domain is pure: it imports no framework and no outer layer.',
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(property => ({
    object: 'Intl',
    property,
  })),
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

const NETWORK_MESSAGE = 'The app makes no network request.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_PROPERTIES = [...NETWORK_GLOBALS, 'sendBeacon', 'downloadFileAsync'].map(
  property => ({ property, message: NETWORK_MESSAGE })
);

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_IMPORTS, BARREL_IMPORTS, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'coverage', '**/.expo']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@(dev|tests)?/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'object-shorthand': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      // The compiler already resolves and checks every import.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/prefer-nullish-coalescing': 'error',
      '@typescript-eslint/prefer-optional-chain': 'error',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: RELEASE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behaviour in from the dev entry.' },
        ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES, ...NETWORK_PROPERTIES],
    },
  },
  {
    files: ['src/{components,navigation,screens}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in src/theme.',
        },
        {
          selector: 'Property[key.name="fontWeight"]',
          message: 'Android ignores fontWeight on runtime fonts; use a family from src/theme.',
        },
      ],
    },
  },
  restrictImports(RELEASE_FILES),
  restrictImports(['src/**'], NATIVE_MODULE_IMPORTS),
  restrictImports(['src/services/**']),
  restrictImports(['src/domain/**'], FRAMEWORK_IMPORTS, NATIVE_MODULE_IMPORTS),
  prettierConfig,
]);
