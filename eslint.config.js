import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const ban = (regex, message) => ({ regex, message });
const importsOf = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const otherPackages = ban(
  String.raw`^@support/(?!domain$)|^(\.\./)+(app|server|widget|domain)/src`,
  'The app, server and widget share code only through @support/domain.',
);
const node = ban(`^(node:|(${builtinModules.join('|')})$)`, 'This code runs outside Node.');
const standIn = ban('/(stand-in|testing)(/|$)', 'The product never imports the stand-in or test support.');
const anyModule = ban('/modules(/|$)', 'The shared machinery imports no module.');
const moduleInsides = ban(String.raw`/modules/[^/]+/.`, 'Use a module through its index.');
const siblingInsides = ban(String.raw`^\.\./[\w-]+/.`, 'Use another module through its index.');

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  expo,
  tseslint.configs.recommended,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.base.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type checker does these, and faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{server,bench,e2e,scripts}/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  {
    files: ['app/*.js', 'app/testing/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  importsOf(['domain/**'], ban(String.raw`^(?!yup$|\.)`, 'The domain imports yup only.'), otherPackages),
  importsOf(['widget/src/**'], otherPackages, node, ban('^(react|expo)', 'The widget stays small.')),
  importsOf(['app/src/**'], otherPackages, node),
  importsOf(['app/src/components/**'], otherPackages, node, {
    ...ban('/(api|hooks|navigation|screens|stores)(/|$)', 'Components take props only.'),
    allowTypeImports: true,
  }),
  importsOf(['server/src/**'], otherPackages, standIn, moduleInsides),
  importsOf(['server/src/{stand-in,testing}/**'], otherPackages, moduleInsides),
  importsOf(['server/src/{core,db,http,jobs,outbound,realtime}/**'], otherPackages, standIn, anyModule),
  importsOf(['server/src/modules/*/*'], otherPackages, standIn, siblingInsides),
  importsOf(
    TESTS.map((pattern) => `{app,domain,server,widget}/${pattern}`),
    otherPackages,
  ),

  {
    files: ['app/src/**'],
    ignores: ['app/src/theme/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{6,8}$|rgba?\\(|Lexend)/]',
          message: 'Colours and fonts come from the theme.',
        },
      ],
    },
  },
);
