const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const {defineConfig, globalIgnores} = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const NATIVE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-camera-kit',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-nitro-sqlite',
  'react-native-pdf',
  'react-native-quick-crypto',
  'react-native-share',
  'react-native-zip-archive',
];

const UI_DIRECTORIES = ['screens', 'navigation', 'hooks', 'context', 'components'];

const TOOLING_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|bench|scripts)/|^node:|^react-dom|^react-native-web',
  message: 'src/ runs on the phone and imports no tooling, Node or browser module.',
};
const DATE_FNS_INDEX_IMPORTS = {
  regex: '^date-fns(/locale)?$',
  message: 'Metro does not tree-shake. Import one function, such as date-fns/addDays.',
};
const NATIVE_IMPORTS = {
  regex: `^(${NATIVE_LIBRARIES.join('|')})(/|$)|^\\..*/native(/|$)`,
  message: 'Use the Platform interface. Only src/platform/native/ imports device libraries.',
};
const REACT_IMPORTS = {
  regex: '^(react|@react-|@tanstack/react-)',
  message: 'This layer imports neither React nor React Native.',
};

function restrictDirectories(directories) {
  return {
    regex: `^(\\.\\./)+(${directories.join('|')})(/|$)`,
    message: 'Imports point from screens down to models. See docs/architecture.md.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [TOOLING_IMPORTS, DATE_FNS_INDEX_IMPORTS, ...patterns]},
      ],
    },
  };
}

function restrictNonUiImports(files, higherDirectories) {
  const directories = restrictDirectories([...UI_DIRECTORIES, ...higherDirectories]);
  return restrictImports(files, [NATIVE_IMPORTS, REACT_IMPORTS, directories]);
}

const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const UNSUPPORTED_MESSAGE = 'Hermes lacks this, or its result differs between devices.';
const UNSUPPORTED_METHODS = [
  'localeCompare',
  'toLocaleString',
  'toLocaleDateString',
  'toLocaleTimeString',
  'toSorted',
];

const phoneRuntimeRules = {
  'no-console': 'error',
  'no-restricted-globals': [
    'error',
    ...BROWSER_GLOBALS.map(name => ({name, message: 'A phone has no DOM.'})),
    ...NETWORK_GLOBALS.map(name => ({name, message: 'The app never uses the network.'})),
    ...['Intl', 'structuredClone'].map(name => ({name, message: UNSUPPORTED_MESSAGE})),
  ],
  'no-restricted-properties': [
    'error',
    ...UNSUPPORTED_METHODS.map(property => ({property, message: UNSUPPORTED_MESSAGE})),
    ...['Object', 'Map'].map(object => ({
      object,
      property: 'groupBy',
      message: UNSUPPORTED_MESSAGE,
    })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: "BinaryExpression > Literal[value='web'], Property[key.name='web']",
      message: 'src/ has no web branch. The preview hands in its stand-ins from dev/.',
    },
  ],
};

module.exports = defineConfig(
  globalIgnores(['android/', 'ios/', 'build/', '.data/', 'screenshots/', 'test-results/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    linterOptions: {noInlineConfig: true},
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
      // Metro resolves images and fonts through require().
      '@typescript-eslint/no-require-imports': ['error', {allow: ['\\.(png|jpg|ttf)$']}],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  {files: ['src/**/*.{ts,tsx}'], ignores: TEST_FILES, rules: phoneRuntimeRules},

  // For a file that several entries match, the last one applies.
  restrictImports(['src/**/*.{ts,tsx}'], [NATIVE_IMPORTS]),
  restrictImports(
    ['src/{hooks,context,components,theme}/**'],
    [NATIVE_IMPORTS, restrictDirectories(['screens'])],
  ),
  restrictNonUiImports(['src/{services,documents}/**'], []),
  restrictNonUiImports(['src/database/**'], ['services', 'documents']),
  restrictNonUiImports(['src/{models,utils}/**'], ['services', 'documents', 'database']),
  restrictImports(
    ['src/platform/native/**'],
    [restrictDirectories(['screens', 'navigation', 'services', 'documents', 'database'])],
  ),
);
