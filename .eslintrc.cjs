// Each list runs from the top layer down: a layer imports only those after it.
const SERVER_LAYERS = [
  ['server/workflows'],
  ['server/features/guests', 'server/features/overview'],
  ['server/features/eventIndex'],
  ['server/features/door', 'server/features/chat'],
  ['server/features/tickets'],
  ['server/features/staff'],
  ['server/features/events'],
  ['server/features/notifications'],
  ['server/features/accounts'],
  ['server/platform'],
];
const APP_LAYERS = [
  ['app/navigation'],
  ['app/screens'],
  ['app/components'],
  ['app/hooks'],
  ['app/door', 'app/redux', 'app/services'],
  ['app/utils'],
  ['app/constants', 'app/locales'],
];

const forbid = (target, from) => ({ target, from });
const oneWay = layers =>
  layers.flatMap((layer, depth) =>
    layer.flatMap(target =>
      layers
        .slice(0, depth + 1)
        .flat()
        .filter(from => from !== target)
        .map(from => forbid(target, from)),
    ),
  );

// Tests run on Node, which has all of these, so only the linter can miss them.
const message = 'A phone may lack this.';
const NOT_ON_PHONES = {
  globals: [
    'BroadcastChannel',
    'Buffer',
    'crypto',
    'MessageChannel',
    'navigator',
  ],
  methods: ['groupBy', 'toReversed', 'toSorted', 'toSpliced', 'fromAsync'],
  intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
};
const WEB_ONLY = [
  'app/**/*.web.{js,jsx}',
  'app/door/stores/idbStore.js',
  'app/components/Map/LeafletSurface.jsx',
];

module.exports = {
  root: true,
  extends: ['airbnb', 'airbnb/hooks', 'prettier'],
  env: { es2022: true, node: true },
  parserOptions: { ecmaVersion: 'latest' },
  ignorePatterns: ['app/dist', 'app/android', 'app/ios'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...oneWay(SERVER_LAYERS),
          ...oneWay(APP_LAYERS),
          forbid('rules', ['app', 'server']),
          forbid('app', 'server'),
          forbid('server', 'app'),
        ],
      },
    ],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    // The resolver cannot read a package's `exports`; the builds check those.
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    'import/extensions': ['error', 'ignorePackages'],
    'import/prefer-default-export': 'off',
    // rules/ has no package of its own: an alias fails in Metro and Jest.
    'import/no-relative-packages': 'off',
    // Node and Hermes run these natively; airbnb's ban is about transpiling.
    'no-restricted-syntax': ['error', 'ForInStatement', 'LabeledStatement'],
    'no-await-in-loop': 'off',
    'no-param-reassign': ['error', { props: false }],
    'react/function-component-definition': 'off',
    'react/jsx-props-no-spreading': 'off',
    'react/prop-types': 'off',
    'react/react-in-jsx-scope': 'off',
    'react/require-default-props': 'off',
  },
  overrides: [
    {
      files: ['app/**'],
      rules: {
        // Metro picks a `.web.js` twin only when the extension is left out.
        'import/extensions': 'off',
        'import/no-extraneous-dependencies': [
          'error',
          { packageDir: [__dirname, `${__dirname}/app`] },
        ],
        'react/jsx-filename-extension': 'off',
      },
    },
    { files: WEB_ONLY, env: { browser: true } },
    {
      files: ['app/**', 'rules/**'],
      excludedFiles: [...WEB_ONLY, '**/*.test.{js,jsx}', 'app/testing/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...NOT_ON_PHONES.globals.map(name => ({ name, message })),
        ],
        'no-restricted-properties': [
          'error',
          ...NOT_ON_PHONES.methods.map(property => ({ property, message })),
          ...NOT_ON_PHONES.intl.map(property => ({
            object: 'Intl',
            property,
            message,
          })),
        ],
      },
    },
    {
      files: ['app/{components,navigation,screens}/**'],
      excludedFiles: ['app/components/common/Tappable.jsx'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            name: 'react-native',
            importNames: ['Button', 'Pressable', 'TouchableOpacity'],
            message: 'Use Tappable, which ignores a double tap.',
          },
        ],
      },
    },
    {
      files: ['app/door/**'],
      excludedFiles: ['app/door/stores/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: ['react*', 'expo*'] }],
      },
    },
    {
      files: ['server/features/**', 'server/workflows/**'],
      rules: { 'no-restricted-imports': ['error', 'pg', 'better-sqlite3'] },
    },
    { files: ['app/**/*.test.jsx', 'app/testing/**'], env: { jest: true } },
    {
      files: ['**/*.test.{js,jsx}'],
      rules: { 'import/no-restricted-paths': 'off' },
    },
    {
      files: ['**/*.test.js', '{bench,e2e,scripts,server/testing}/**'],
      rules: {
        'import/no-extraneous-dependencies': [
          'error',
          { packageDir: [__dirname, `${__dirname}/app`] },
        ],
      },
    },
    { files: ['{bench,e2e}/**'], env: { browser: true } },
    { files: ['{bench,scripts}/**'], rules: { 'no-console': 'off' } },
  ],
};
