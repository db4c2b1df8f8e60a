const js = require('@eslint/js');
const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');

const FIREBASE = { regex: '^@?firebase(/|$)', message: 'Only src/api talks to Firebase.' };
const IMPURE = {
  regex: '^(?!\\.{1,2}/.*\\.js$|lodash/\\w+\\.js$|yup$|papaparse$|unicode-segmenter/|date-fns/)',
  message: 'src/domain imports only its own files, with their .js ending, and pure libraries.',
};
const OUTSIDE_DOMAIN = {
  regex: '\\.\\./(api|components|features|navigation|services|store|theme|utils)/',
  message: 'src/domain does not depend on the app.',
};
const FROM_CALLER = 'src/domain takes the time and its seed from the caller.';

// The browser has these and Hermes cannot be relied on to. `no-undef` catches missing globals.
const NOT_IN_HERMES = [
  { object: 'Intl' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...[
    'fromAsync',
    'withResolvers',
    'toSorted',
    'toReversed',
    'toSpliced',
    'isWellFormed',
    'toWellFormed',
    'union',
    'intersection',
    'difference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
  ].map(property => ({ property })),
].map(api => ({ ...api, message: 'Phones run Hermes, which may lack it.' }));

module.exports = [
  { ignores: ['android', 'ios', '**/build', 'test-results'] },
  js.configs.recommended,
  ...reactNative,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: { 'react/react-in-jsx-scope': 'off', 'no-undef': 'error', 'no-bitwise': 'off' },
  },
  {
    files: ['*.config.*', '{bench,functions,scripts,tests,web}/**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  {
    files: ['tests/{components,domain,server,store}/**/*.js'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['App.js', 'index.js', 'src/**/*.js'],
    ignores: ['src/api/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [FIREBASE] }],
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
    },
  },
  {
    files: ['src/domain/**/*.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [IMPURE, OUTSIDE_DOMAIN] }],
      'no-restricted-globals': [
        'error',
        ...['console', 'fetch', 'performance', 'process', 'setInterval', 'setTimeout', 'window'],
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[object.name="Math"][property.name="random"]',
          'MemberExpression[object.name="Date"][property.name="now"]',
          'NewExpression[callee.name="Date"][arguments.length=0]',
          'ImportDeclaration[source.value=/^lodash.(now|random|sample|shuffle)/]',
        ].map(selector => ({ selector, message: FROM_CALLER })),
      ],
    },
  },
];
