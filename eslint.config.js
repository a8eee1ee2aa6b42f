import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

/** A feature may import those in earlier rows, and only through their index. */
const FEATURE_ROWS = [
  ['service', 'facts', 'accounts'],
  ['places', 'media', 'notifications'],
  ['register', 'listings'],
  ['valuation', 'stays', 'chat', 'search', 'wallet', 'designer'],
  ['posting', 'alerts', 'market', 'badges'],
  ['listing-page', 'back-office'],
  ['home'],
];

const featureZones = (root) =>
  FEATURE_ROWS.flatMap((row, depth) =>
    row.map((name) => ({
      target: `${root}/${name}`,
      from: root,
      except: [
        name,
        ...FEATURE_ROWS.slice(0, depth)
          .flat()
          .map((earlier) => `${earlier}/index.ts`),
      ],
      message: 'A feature imports only earlier features, through their index.',
    })),
  );

const under = (root, folders) => folders.map((folder) => `${root}/${folder}`);

const ZONES = [
  { target: 'core', from: ['server', 'mobile'] },
  { target: 'server', from: 'mobile' },
  { target: 'mobile', from: 'server' },
  {
    target: under('server/src', ['platform', 'estimator', 'tables']),
    from: under('server/src', ['features', 'cli']),
  },
  { target: 'server/src/features', from: 'server/src/cli' },
  { target: under('server/src', ['estimator', 'tables']), from: 'server/src/platform' },
  {
    target: under('mobile/src', [
      'ui',
      'theme',
      'api',
      'auth',
      'socket',
      'storage',
      'config',
      'lib',
      'i18n',
      'device',
    ]),
    from: 'mobile/src/features',
  },
  { target: 'mobile/src', from: 'mobile/app' },
  {
    target: 'mobile/app',
    from: 'mobile/src/features',
    except: FEATURE_ROWS.flat().map((name) => `${name}/index.ts`),
  },
  ...featureZones('server/src/features'),
  ...featureZones('mobile/src/features'),
];

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', '**/testing.ts', 'e2e/**'];

export default ts.config(
  {
    ignores: [
      'dist',
      '.cache',
      'test-results',
      'kvadrat-data',
      'kvadrat-demo',
      'mobile/{.expo,android,ios}',
    ],
  },
  js.configs.recommended,
  ts.configs.strict,
  {
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.node },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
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
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: ZONES }],
    },
  },
  // Its numeric loops keep their own indices in bounds.
  {
    files: ['server/src/estimator/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  { files: ['mobile/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  { files: ['mobile/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
