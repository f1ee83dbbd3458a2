import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** The app's folders, top down, with the imports that name each. A folder may import only from below. */
const APP_LAYERS = [
  { files: ['navigation/**'], imports: 'navigation' },
  { files: ['app/**'], imports: 'app' },
  { files: ['components/**'], imports: 'components/(?!ui/)[^/]+' },
  { files: ['components/ui/**'], imports: 'components/ui' },
  { files: ['hooks/**'], imports: 'hooks' },
  { files: ['store/**'], imports: 'store' },
  { files: ['services/api/**'], imports: 'services/api' },
  { files: ['services/*', 'services/!(api)/**'], imports: 'services/(?!api/)[^/]+' },
  { files: ['constants/**', 'config/**', 'utils/**'], imports: '' },
];

/** Bans static and dynamic imports that match any of the patterns. */
function banImports(files, patterns) {
  return {
    files,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
      'no-restricted-syntax': [
        'error',
        ...patterns.map(({ regex, message }) => ({
          selector: `ImportExpression[source.value=/${regex.replaceAll('/', '\\x2f')}/]`,
          message,
        })),
      ],
    },
  };
}

const APP_BANS = [
  { regex: '^@rqa/server', message: 'The app reaches the server over HTTP only.' },
  { regex: '^\\.\\./', message: 'Import from another folder with @/, so that its direction is checked.' },
  { regex: '^(date-fns|@expo/vector-icons)$', message: 'Import the one module; the barrel is heavy.' },
];

const HOOKS_DEPTH = APP_LAYERS.findIndex(({ imports }) => imports === 'hooks');
const ENDPOINT_BAN = {
  regex: '^@/services/api/',
  allowTypeImports: true,
  message: 'Call a named hook; only hooks call endpoints.',
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'mobile/android/',
    'mobile/ios/',
    'test-results/',
    'bench/.cache/',
  ]),
  {
    files: ['{mobile,desk}/**/*.{js,ts,tsx}'],
    extends: [expo],
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['**/*.{js,mjs,ts,tsx}'],
    extends: [typescript.configs.eslintRecommended],
    plugins: { '@typescript-eslint': typescript.plugin },
    languageOptions: { parser: typescript.parser },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.png$'] }],
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-invalid-void-type': 'off',
      // The type checker resolves imports, platform twins and the alias included.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      eqeqeq: ['error', 'smart'],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: [...TESTS, 'mobile/*.js'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'domain/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'localeCompare', message: 'Hermes builds a collator for each call: use utils/ordering.' },
      ],
    },
  },
  banImports(
    ['domain/**'],
    [
      {
        regex: '^(?!\\./|\\.\\./(?!\\.\\.)|zod$|big\\.js$|linkify-it$)',
        message: 'The domain holds rules only: no I/O.',
      },
    ],
  ),
  banImports(
    ['server/**'],
    [
      { regex: '^@rqa/mobile|/mobile/', message: 'The server never imports the app.' },
      { regex: 'migrations/(?!index)', message: 'Only migrations use their code, which never changes.' },
    ],
  ),
  banImports(
    ['server/src/db/migrations/**'],
    [
      {
        regex: '^(?!\\./[^.]|kysely$|node:)',
        message: 'A migration stands alone: it uses only Node, Kysely and this folder.',
      },
    ],
  ),
  banImports(
    ['desk/**'],
    [
      {
        regex: '^@rqa/(server|mobile)|/(server|mobile)/',
        message: 'The desk knows only the domain and the partner API.',
      },
      { regex: '^@rqa/domain/schemas/', allowTypeImports: true, message: 'Only types: zod is heavy.' },
    ],
  ),
  banImports(['mobile/*.{ts,tsx}'], APP_BANS),
  APP_LAYERS.map(({ files }, depth) =>
    banImports(
      files.map((pattern) => `mobile/${pattern}`),
      [
        ...APP_BANS,
        ...APP_LAYERS.slice(0, depth).map(({ imports }) => ({
          regex: `^@/${imports}(/|$)`,
          allowTypeImports: true,
          message: 'Imports run one way: see docs/architecture.md.',
        })),
        ...(depth < HOOKS_DEPTH ? [ENDPOINT_BAN] : []),
      ],
    ),
  ),
);
