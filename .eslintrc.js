// Each layer may import only the layers after it.
const LAYERS = ['app', 'screens', 'widgets', 'features', 'store', 'storage', 'services', 'domain'];
const LAYERS_WITHOUT_SHARED = ['store', 'storage', 'services', 'domain'];

const toPath = layer => `./src/${layer}`;

const LAYER_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPath(layer),
    from: LAYERS.slice(0, index + 1).map(toPath),
  })),
  { target: LAYERS_WITHOUT_SHARED.map(toPath), from: './src/shared' },
  { target: './src/shared', from: LAYERS.filter(layer => layer !== 'domain').map(toPath) },
  { target: './src/utils', from: './src', except: ['./utils'] },
  { target: './src/domain', from: './src/utils' },
  { target: './src', from: ['./dev', './test', './bench', './e2e'] },
  {
    target: [
      ...LAYERS.filter(layer => layer !== 'services').map(toPath),
      './src/services/*.ts',
      './dev',
    ],
    from: ['./src/services/native', './modules'],
  },
];

const BARREL_IMPORTS = ['date-fns', 'lucide-react-native'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Metro does not tree-shake: import the single module.',
}));

const NATIVE_ONLY_IMPORTS = {
  group: [
    '@adrianso/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-ml-kit/*',
    'daysworth-native',
    'react-native-biometrics',
    'react-native-fs',
    'react-native-get-random-values',
    'react-native-html-to-pdf',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-notify-kit',
    'react-native-quick-*',
    'react-native-share',
    'react-native-vision-camera',
  ],
  message: 'Only src/services/native may import a native-only library.',
};

const FRAMEWORK_IMPORTS = {
  group: ['react', 'react-*', '@react-*', '@reduxjs/*', 'i18next'],
  message: 'src/domain is pure: no React, Redux or I/O.',
};

const restrictImports = patterns => ({
  '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }],
});

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build', 'coverage', 'android', 'ios'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: [
          ['builtin', 'external'],
          ['parent', 'sibling', 'index'],
        ],
        alphabetize: { order: 'asc', caseInsensitive: true },
        'newlines-between': 'always',
      },
    ],
    curly: 'error',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        'no-undef': 'off',
        '@typescript-eslint/consistent-type-imports': [
          'error',
          { fixStyle: 'inline-type-imports' },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.*'],
      rules: {
        ...restrictImports([NATIVE_ONLY_IMPORTS]),
        '@typescript-eslint/no-non-null-assertion': 'error',
        'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
        'no-console': 'error',
        'react-native/no-color-literals': 'error',
        'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
      },
    },
    { files: ['src/services/native/**/*.{ts,tsx}'], rules: restrictImports([]) },
    {
      files: ['src/domain/**/*.ts'],
      rules: restrictImports([NATIVE_ONLY_IMPORTS, FRAMEWORK_IMPORTS]),
    },
    {
      files: ['*.test.*', 'test/**'],
      extends: ['plugin:jest/recommended'],
      rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }] },
    },
  ],
};
