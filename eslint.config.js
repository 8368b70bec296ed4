const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**'];

const IMPORT_ZONES = [
  { target: ['./src', './index.ts', './modules'], from: './dev' },
  { target: ['./src/screens', './src/components'], from: './src/database' },
  { target: './src/components', from: './src/screens' },
  {
    target: ['./src/database', './src/services'],
    from: ['./src/screens', './src/hooks', './src/navigation'],
  },
  { target: './src/domain', from: './src', except: ['./domain'] },
];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/generated', '**/.expo', 'src/services/api/schema.d.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'max-params': ['error', 3],
      // TypeScript resolves imports and their members, including package export conditions.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      'max-lines-per-function': ['error', { max: 110, skipBlankLines: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(db|png|webp)$'] }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
    },
  },
  {
    files: ['src/{screens,components,navigation}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', 'axios', 'drizzle-orm', 'expo-sqlite'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXOpeningElement[name.name='Pressable']:not(:has(JSXAttribute[name.name='role']))",
          message: 'Pressable requires a role.',
        },
        {
          selector: 'JSXElement[openingElement.name.name!=/Text$/] > JSXText[value=/\\S/]',
          message: 'A string must be inside a text component.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
]);
