import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const APP_FILES = ['src/**/*.js', 'App.js', 'index.js'];
const JEST_FILES = ['src/**/*.test.js', 'test/**/*.js'];

/** The directories of src/ that each directory must not import. */
const FORBIDDEN_IMPORTS = {
  features: ['components', 'navigation', 'screens', 'services', 'store', 'theme'],
  theme: ['components', 'features', 'navigation', 'screens', 'services', 'store'],
  services: ['components', 'navigation', 'screens', 'store'],
  store: ['components', 'navigation', 'screens', 'services', 'theme'],
  components: ['navigation', 'screens', 'services/device', 'store'],
  screens: ['navigation', 'services/device'],
};

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'The app makes no network requests.';
const HERMES_MESSAGE = 'Hermes does not implement this.';

// Metro does not tree-shake, so an index import bundles the whole package.
const INDEX_IMPORTS = [
  'lucide-react-native',
  'date-fns',
  '@expo-google-fonts/inter',
  '@expo-google-fonts/rajdhani',
  '@expo-google-fonts/cinzel',
].map((name) => ({ name, message: 'Import the single module by its subpath.' }));

const appRules = {
  'import/no-restricted-paths': [
    'error',
    {
      zones: [
        { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './e2e'] },
        ...Object.entries(FORBIDDEN_IMPORTS).map(([directory, sources]) => ({
          target: `./src/${directory}`,
          from: sources.map((source) => `./src/${source}`),
        })),
      ],
    },
  ],
  'no-restricted-imports': [
    'error',
    {
      paths: [
        ...INDEX_IMPORTS,
        { name: 'react-native', importNames: ['Alert'], message: 'Confirm in a BottomSheet.' },
        { name: 'expo/fetch', message: NETWORK_MESSAGE },
      ],
    },
  ],
  'no-restricted-globals': [
    'error',
    ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
    { name: '__DEV__', message: 'Development behavior belongs in dev/.' },
  ],
  'no-restricted-properties': [
    'error',
    ...NETWORK_GLOBALS.map((property) => ({ property, message: NETWORK_MESSAGE })),
    ...['toSorted', 'groupBy'].map((property) => ({ property, message: HERMES_MESSAGE })),
    ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
      object: 'Intl',
      property,
      message: HERMES_MESSAGE,
    })),
    { property: 'localeCompare', message: 'Slow on Hermes; reuse one Intl.Collator.' },
  ],
  'no-restricted-syntax': [
    'error',
    { selector: "Literal[value='web']", message: 'Browser stand-ins belong in dev/.' },
    {
      selector: "Property[key.name='fontWeight']",
      message: 'Android falls back to the system font; use the font family of that weight.',
    },
    {
      selector: "Property[key.name='textTransform']",
      message: "Android applies the device's locale; use an upper-case text variant.",
    },
    {
      selector: "Property[key.name='aspectRatio']",
      message: 'Yoga applies it before maxWidth; set both dimensions.',
    },
    {
      selector: "JSXAttribute[name.name='selectTextOnFocus']",
      message: 'Android selects again at the next layout, which loses the first typed letter.',
    },
    {
      selector: 'CatchClause[param=null]',
      message: 'Pass the error to logError, or throw it as a cause.',
    },
  ],
};

export default [
  { ignores: ['**/dist/', '**/.expo/', 'coverage/', 'e2e/output/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs.flat.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: { ecmaVersion: 'latest', globals: globals['shared-node-browser'] },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules', '\\.json$'] },
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-extraneous-dependencies': ['error', { packageDir: import.meta.dirname }],
      // The resolver does not read package export maps; the bundler checks those subpaths.
      'import/no-unresolved': [
        'error',
        {
          ignore: [
            '^lucide-react-native/',
            '^pure-rand/',
            '^react-native-gesture-handler/',
            '^expo-status-bar$',
          ],
        },
      ],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: JEST_FILES,
    languageOptions: {
      globals: { requestAnimationFrame: 'readonly', cancelAnimationFrame: 'readonly' },
    },
    rules: appRules,
  },
  {
    files: ['src/features/**/*.js'],
    rules: {
      'import/extensions': ['error', 'ignorePackages'],
      'no-restricted-imports': [
        'error',
        {
          paths: INDEX_IMPORTS,
          patterns: [{ regex: '^@?(react|expo)', message: 'Features are plain JavaScript.' }],
        },
      ],
    },
  },
  { files: JEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['*.config.js', 'scripts/**/*.js', 'e2e/**/*.js', 'dev/**/*.{js,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
];
