const reactNativeConfig = require('@react-native/eslint-config/flat');

const DEV = ['**/dev/*'];
const FIREBASE = ['firebase/*', 'firebase-admin', 'firebase-functions'];
const REACT = ['/react', '/react-*'];

function restrictImports(files, group) {
  const message = 'See the import order in docs/architecture.md.';
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: DEV, message },
            { group, message, allowTypeImports: true },
          ],
          paths: [
            {
              name: 'lucide-react-native',
              message: 'Import each icon by its path.',
              allowTypeImports: true,
            },
            {
              name: '@shopify/flash-list',
              importNames: ['FlashList'],
              message: 'Use VirtualList, which is safe when its data shrinks.',
            },
            {
              name: 'es-toolkit/compat',
              message: 'Import each function by its path.',
            },
            { name: 'date-fns', message: 'Import each function by its path.' },
            {
              name: 'date-fns/locale',
              message: 'Import each locale by its path.',
              allowTypeImports: true,
            },
          ],
        },
      ],
    },
  };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'functions/lib/', 'screenshots/', 'build/'] },
  ...reactNativeConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'eslint-comments/require-description': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.tsx'],
    rules: { 'react/jsx-no-literals': ['error', { allowedStrings: ['·'] }] },
  },
  restrictImports(['index.js', 'App.tsx', 'src/**'], ['**/functions/src/*']),
  restrictImports(['src/screens/**'], [...FIREBASE, '**/api/*', '**/store/*']),
  restrictImports(
    ['src/components/**'],
    [...FIREBASE, '**/api/*', '**/store/*', '**/screens/*'],
  ),
  restrictImports(['src/hooks/**'], [...FIREBASE, '**/screens/*']),
  restrictImports(
    ['src/store/**'],
    [...FIREBASE, '**/hooks/*', '**/components/*', '**/screens/*'],
  ),
  restrictImports(
    ['src/api/**'],
    [...REACT, '**/store/*', '**/hooks/*', '**/components/*'],
  ),
  restrictImports(['domain/**'], [...FIREBASE, ...REACT, '**/src/*']),
  restrictImports(['functions/src/**'], [...REACT, 'firebase/*', '**/src/*']),
];
