const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A layer imports only the layers after it.
const LAYERS = ['app', 'features', 'components', 'offline', 'api', 'device', 'lib', 'theme'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((earlierLayer) => `src/${earlierLayer}`),
}));
const features = readdirSync(`${__dirname}/src/features`);
const featureZones = features.map((feature) => ({
  target: [
    'src/app',
    ...features.filter((other) => other !== feature).map((other) => `src/features/${other}`),
  ],
  from: `src/features/${feature}`,
  except: ['./index.ts'],
  message: 'Import another feature through its index.ts.',
}));

module.exports = defineConfig([
  globalIgnores([
    'server',
    'dist',
    '.dev',
    'android',
    'ios',
    'dev/preview/dist',
    'src/api/generated',
    '**/.expo',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // tsc checks these.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: ['src', 'index.tsx'], from: ['dev', 'test', 'e2e'] },
          ],
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon from lucide-react-native/icons/<name>.',
        },
      ],
    },
  },
]);
