import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.e2e.ts', 'mobile/__tests__/**'];
const AREAS =
  'accounts|consultations|deals|feed|listings|market|media|nearby|operations|records|reference|reports|sample|statistics|status|tables|trends';

const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});
const mobileCode = {
  regex: '(^|/)mobile/|^@/',
  message: 'The server never imports the app.',
};
const areaInternals = (allowed) => ({
  regex: `^(\\.\\./)+(${AREAS})/${allowed}`,
  message: 'Use another area only through its index.',
});

export default defineConfig(
  { ignores: ['**/dist/', 'data/', '**/.expo/', '**/expo-env.d.ts'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: {
      globals: {
        process: 'readonly',
        console: 'readonly',
        URL: 'readonly',
        fetch: 'readonly',
        module: 'writable',
        require: 'readonly',
        __dirname: 'readonly',
        jest: 'readonly',
      },
    },
  },
  {
    files: [...TESTS, 'mobile/*.js'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: forbid({
      regex: '^node:|^react|^expo|(^|/)(server|mobile)/',
      message: 'The domain is pure rules: no I/O, no React.',
    }),
  },
  {
    files: ['server/**'],
    ignores: TESTS,
    rules: forbid(mobileCode, areaInternals('')),
  },
  {
    files: ['server/src/http/app.ts'],
    rules: forbid(mobileCode, areaInternals('(?!routes$)')),
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      ...forbid({
        regex: '(^|/)server/',
        message: 'The app never imports the server.',
      }),
    },
  },
);
