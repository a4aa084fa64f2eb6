import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const WORKSPACES = ['core', 'db', 'server', 'ingest', 'mobile', 'web', 'dev', 'bench'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/__tests__/**/*.{ts,tsx}'];

/** Returns the config that lets `workspace` import no workspace except `allowedWorkspaces`. */
function restrictImports(workspace, allowedWorkspaces, extraPatterns = []) {
  const forbidden = WORKSPACES.filter((name) => !allowedWorkspaces.includes(name));
  const message = `${workspace}/ may import only these workspaces: ${allowedWorkspaces.join(', ') || 'none'}.`;
  const patterns = [
    { regex: `^@sidehill/(${forbidden.join('|')})(/|$)`, message },
    {
      regex: '^(\\.\\./)+((core|db|server|ingest|web)/src|mobile|dev|bench)/',
      message: 'Import another workspace by its package name.',
    },
    ...extraPatterns,
  ];
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', '**/migrations', '*/android', '*/ios']),
  js.configs.recommended,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-function': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Services are closures, so their functions do not depend on `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    // Expo reads dev/tsconfig.json, so the Node code in dev/ has a second project file.
    files: ['dev/**/*.ts'],
    ignores: ['dev/mobile/**', 'dev/web/**'],
    languageOptions: {
      parserOptions: { projectService: false, project: 'dev/tsconfig.node.json' },
    },
  },
  {
    files: ['{mobile,web,dev/mobile}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: [...TEST_FILES, 'vitest.config.ts'],
    extends: [typescript.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // A jest.mock factory can load a module only with require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  restrictImports(
    'core',
    [],
    [{ regex: '^(node:|react|expo)', message: 'core/ uses no React, DOM or Node API.' }],
  ),
  restrictImports('db', ['core']),
  restrictImports('server', ['core', 'db']),
  restrictImports('ingest', ['core', 'db']),
  restrictImports('mobile', ['core']),
  restrictImports('web', ['core']),
);
