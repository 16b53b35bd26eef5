import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.jest.{ts,tsx}'];
const FIXTURES = ['**/__fixtures__/**'];

/** Forbids these workspaces, by package name or by a relative path into them. */
const workspaces = (...names) => ({
  regex: `^@hitohi/(${names.join('|')})(/|-|$)|/(${names.join('|')})/src/`,
  message: 'Imports run one way: e2e, bench → dev → mobile | console | server → atlas → core.',
});

const layers = (order, ...names) => ({
  regex: `^\\..*/(${names.join('|')})(/|$)`,
  message: `Imports run one way: ${order}.`,
});

const restrict = (files, ...patterns) => ({
  files,
  ignores: [...TESTS, ...FIXTURES],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const TOOLING = ['dev', 'e2e', 'bench'];
const NO_NODE = { regex: '^node:', message: 'This code also runs on the phone or in a browser.' };
const PHONE = [workspaces('server', 'console', ...TOOLING), NO_NODE];
const SERVER = workspaces('mobile', 'console', ...TOOLING);

const phoneLayer = (folder, ...above) =>
  restrict(
    [`mobile/src/${folder}/**`],
    ...PHONE,
    layers('navigation → screens → hooks → data → device; components take props', ...above),
  );

const serverLayer = (file, ...above) =>
  restrict([`server/src/**/${file}.ts`], SERVER, layers('routes → service → repository', ...above));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.runs/', 'mobile/android/', 'mobile/ios/']),

  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    // Tests and tool settings are linted, but only the source is type-checked.
    files: [...TESTS, '**/*.{js,mjs}', '**/*.config.{ts,mts}'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      'max-lines': ['error', 500],
      '@typescript-eslint/explicit-function-return-type': 'off',
    },
  },
  {
    files: ['{mobile,console,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['mobile/src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > JSXExpressionContainer > Literal",
          message: 'A browser lets text stand outside <Text>, but a phone does not.',
        },
      ],
    },
  },

  restrict(
    ['core/src/**'],
    workspaces('atlas', 'server', 'mobile', 'console', ...TOOLING),
    NO_NODE,
  ),
  restrict(['atlas/src/**'], workspaces('server', 'mobile', 'console', ...TOOLING), NO_NODE),
  restrict(['console/src/**'], workspaces('server', 'mobile', ...TOOLING), NO_NODE),
  restrict(['dev/**'], workspaces('e2e', 'bench')),

  restrict(['server/**'], SERVER),
  serverLayer('service', 'routes'),
  serverLayer('repository', 'routes', 'service'),

  restrict(['mobile/index.ts', 'mobile/src/**'], ...PHONE),
  phoneLayer('hooks', 'screens'),
  phoneLayer('data', 'navigation', 'screens', 'hooks', 'components'),
  phoneLayer('device', 'navigation', 'screens', 'hooks', 'data'),
  phoneLayer('components', 'navigation', 'screens', 'hooks', 'data'),
);
