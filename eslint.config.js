const expoConfig = require('eslint-config-expo/flat');
const i18nextPlugin = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const MISSING_ON_HERMES = 'Hermes does not provide it.';
const UNSAFE_LOCAL_DATE = 'Local Date fields are unreliable on Hermes; use src/lib/calendar.';

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'dist', 'build', '**/.expo', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      curly: 'error',
      // The type checker resolves imports, and Jest does so for tests.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next: i18nextPlugin },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'Temporal', 'WebAssembly', 'Worker', 'crypto'].map((name) => ({
          name,
          message: MISSING_ON_HERMES,
        })),
        { name: '__DEV__', message: 'A dev entry point hands in whatever differs in development.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: MISSING_ON_HERMES,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression > MemberExpression[property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes|Seconds)|getTimezoneOffset|toLocale(Date|Time)?String)$/]',
          message: UNSAFE_LOCAL_DATE,
        },
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length>1]',
          message: UNSAFE_LOCAL_DATE,
        },
        {
          selector: 'Property[key.name=/^(margin|padding)(Left|Right)$/]',
          message: 'Use the Start or End property, which mirrors in Arabic.',
        },
        {
          selector: 'ImportDeclaration[importKind="value"][source.value="lucide-react-native"]',
          message:
            'Import each icon from lucide-react-native/icons/<name>; the barrel adds 2.6 MB.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      'no-restricted-properties': [
        'error',
        { property: 'only' },
        { property: 'skip' },
        { property: 'todo' },
      ],
    },
  },
]);
