const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer, or a module, may import only those before it. */
const MODULES = [
  'auth',
  'streak',
  'billing',
  'reminders',
  'vocabulary',
  'practice',
  'tutor',
  'lesson',
  'snap',
  'daily-photo',
  'topics',
  'onboarding',
  'settings',
  'home',
];
const LAYERS = [
  'constants',
  'lib',
  'components',
  ...MODULES.map((name) => `modules/${name}`),
  'app',
  'dev',
];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(index + 1),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server/.venv', 'server/.data', 'lib/api/schema.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-imports': [
        'error',
        ...['zod', 'zod/mini', 'zod/v4', '@hookform/resolvers/zod'].map((name) => ({
          name,
          message:
            'Use zod/v3. Metro does not tree-shake, and this entry point bundles every locale.',
        })),
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['index.tsx', 'Root.tsx'], from: 'dev' }] },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
