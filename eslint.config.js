import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_FILES = ['mobile/**/*.js', 'dev/app/**/*.js'];
const APP_TEST_FILES = ['mobile/**/*.test.js', 'mobile/jest*.js', 'mobile/src/testing/**'];
const COLOR_PATTERN = String.raw`/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|^(rgb|hsl)a?\(/i`;

const TOOLING_IMPORTS = {
  regex: String.raw`^(\.\./)+(dev|bench|test/(support|browser))/|^@dasti/dev-`,
  message: 'Product code must not import dev/, test/ or bench/.',
};
const SERVER_IMPORTS = {
  regex: String.raw`^(\.\./)+functions/|^@dasti/functions|^firebase-(admin|functions)`,
  message: 'The app shares code with the server only through @dasti/domain.',
};
const APP_IMPORTS = {
  regex: String.raw`^(\.\./)+mobile/|^@dasti/mobile`,
  message: 'The server shares code with the app only through @dasti/domain.',
};
const FIREBASE_IMPORTS = {
  regex: '^@?firebase(/|$)',
  message: 'Only mobile/src/api imports firebase.',
};
const IMPURE_IMPORTS = {
  regex: String.raw`^(\.\./)+src/|^@dasti/functions|^(@?firebase|@google-cloud|react|expo)`,
  message: 'The domain imports no server code, Firebase or React.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.dasti/', 'test-results/']),
  js.configs.recommended,
  { ignores: APP_FILES, languageOptions: { globals: globals.nodeBuiltin } },
  // The dev page and the functions passed to `page.evaluate` run in a browser.
  {
    files: ['test/browser/**', 'bench/**', 'dev/stand-ins/devPage/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: APP_FILES, extends: [expoConfig] },
  { files: APP_TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      // Playwright requires a destructuring pattern as the first parameter of a fixture.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  { files: ['mobile/**', 'functions/{src,domain}/**'], rules: { 'no-console': 'error' } },

  restrictImports(['mobile/**'], [TOOLING_IMPORTS, SERVER_IMPORTS, FIREBASE_IMPORTS]),
  restrictImports(['mobile/src/api/**'], [TOOLING_IMPORTS, SERVER_IMPORTS]),
  restrictImports(['functions/**'], [TOOLING_IMPORTS, APP_IMPORTS]),
  restrictImports(['functions/domain/**'], [TOOLING_IMPORTS, APP_IMPORTS, IMPURE_IMPORTS]),

  {
    files: APP_FILES,
    ignores: ['mobile/src/constants/theme.js', ...APP_TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Use a color token from constants/theme.js.',
        },
      ],
    },
  },
]);
