const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const forbid = (regex, message) => ({ regex, message });
const iconBarrel = {
  ...forbid('^lucide-react-native$', 'Import icons one by one: the barrel adds 2.3 MB.'),
  allowTypeImports: true,
};
const dev = forbid('(^|/)(dev|test)(/|$)', 'Only tests import dev/ and test/.');
const firebase = forbid('^firebase', 'In src/, only services import firebase.');
const server = forbid('^@rehal/functions|/functions/src', 'The app reaches the server through commands.');
const app = forbid('^(react|expo)|/src/', 'The domain and the server know nothing of the app.');
const services = forbid('/services(/|$)', 'Components know no service.');
const screens = forbid('/(screens|navigation)/', 'Imports run from screens to services to the domain.');

const layer = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [iconBarrel, dev, ...patterns] }] },
});

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.local', 'android', 'ios']),
  expo,
  // TypeScript checks these, and far faster.
  {
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.js', '**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // Playwright reads a fixture's dependencies from its first parameter, even when there are none.
  { files: ['test/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  layer(['index.ts', 'App.tsx', 'adapters/**'], server),
  layer(['src/**'], server, firebase),
  layer(['src/services/**'], server, screens),
  layer(['src/components/**'], server, firebase, services, screens),
  layer(['domain/src/**'], server, firebase, app),
  layer(['functions/src/**'], app),
);
