const reactNativeConfig = require('@react-native/eslint-config/flat');

const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];
const standIns = ['**/dev/**', '**/test/**'];
const deviceCode = ['**/services/device/**', 'react-native-navigation'];
const appShell = ['**/app/**'];
const views = ['**/views/**'];
const components = ['**/components/**'];
const store = ['**/store/**'];

function restrictImports(directory, group) {
  return {
    files: [`${directory}/**`],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths:
            directory === 'services/device'
              ? []
              : [{name: 'bothways-recorder', allowTypeImports: true}],
          patterns: [
            {
              group: [...standIns, ...group],
              message: `Imports go one way, and ${directory}/ is below this module.`,
            },
          ],
        },
      ],
    },
  };
}

function includeEsModules(config) {
  return config.files?.includes('**/*.ts')
    ? {...config, files: [...config.files, '**/*.mts']}
    : config;
}

const aboveViews = [...deviceCode, ...appShell];
const aboveStore = [...aboveViews, ...views, ...components];

module.exports = [
  {ignores: ['out/', 'ios/', 'android/', '**/.build/']},
  ...reactNativeConfig.map(includeEsModules),
  {
    rules: {
      'react/react-in-jsx-scope': 'off',
      // `void` marks a promise that is deliberately not awaited.
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {files: ['test/**/*.js'], languageOptions: {globals: {jest: 'readonly'}}},
  ...[
    restrictImports('app', []),
    restrictImports('views', aboveViews),
    restrictImports('components', [...aboveViews, ...views]),
    restrictImports('store', aboveStore),
    restrictImports('helpers', [...aboveStore, ...store]),
    restrictImports('services', [...aboveStore, ...store]),
    restrictImports('services/device', [...appShell, ...views, ...store]),
    restrictImports('domain', [
      ...aboveStore,
      ...store,
      '**/services/**',
      'react',
      'react-*',
    ]),
  ].map(config => ({
    ...config,
    files: config.files.map(pattern => `${pattern}/*.{ts,tsx}`),
  })),
];
