const reactNative = require('@react-native/eslint-config/flat');

const APP_FOLDERS =
  'screens|components|hooks|context|navigation|locales|host|App';
const TOOLS = {
  regex: '(^|/)\\.\\./(packs|scripts|web|bench|e2e|__tests__)(/|$)',
};
const NODE = { regex: '^node:' };
const REACT = { regex: '^(@[^/]+/)?[^./]*react|^@react-|^@op-engineering/' };
/** Matches a relative import that climbs out into one of these folders of `src`. */
const outTo = folders => ({ regex: `\\.\\./(src/)?(${folders})(/|$)` });

/** The import rules of docs/architecture.md. */
function boundary(files, message, forbidden) {
  const patterns = forbidden.map(pattern => ({
    ...pattern,
    message,
    caseSensitive: true,
  }));
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

// `components/panorama` shares the renderer's folder name, and is reached from one level down.
const PAGE_INTERNALS = {
  regex: '^\\.(\\./\\.)*\\.?/panorama/(?!(\\w+/)?messages$|[A-Z])',
};

module.exports = [
  {
    ignores: [
      'build',
      'src/generated',
      'test-results',
      'android',
      'ios',
      'vendor',
    ],
  },
  // The preset's Flow block does not load under ESLint 9, and no file here is Flow.
  ...reactNative.filter(block => !block.plugins?.['ft-flow']),
  {
    rules: {
      'no-bitwise': 'off',
      'no-void': ['warn', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: { __dirname: 'readonly', __filename: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      'max-lines': ['error', 400],
    },
  },
  boundary(['src/**'], 'Of the renderer, the app imports only its messages.', [
    NODE,
    TOOLS,
    PAGE_INTERNALS,
  ]),
  boundary(['src/lib/**'], 'lib is plain TypeScript that imports only lib.', [
    NODE,
    TOOLS,
    REACT,
    outTo(`${APP_FOLDERS}|styles|config|device|offline|panorama`),
  ]),
  {
    files: ['src/lib/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'process', 'Buffer', 'fetch'],
      ],
    },
  },
  boundary(
    ['src/panorama/**'],
    'The renderer imports only lib and the tokens.',
    [
      NODE,
      TOOLS,
      REACT,
      outTo(`${APP_FOLDERS}|config|device|offline|styles/(?!tokens$).*`),
    ],
  ),
  boundary(['src/device/**'], 'An adapter imports only lib and its library.', [
    NODE,
    TOOLS,
    PAGE_INTERNALS,
    outTo(`${APP_FOLDERS}|styles|offline`),
  ]),
  boundary(['src/offline/**'], 'offline imports only lib and device.', [
    NODE,
    TOOLS,
    REACT,
    outTo(`${APP_FOLDERS}|styles|panorama`),
  ]),
  boundary(['src/host/**'], 'host imports only lib, device and contracts.', [
    NODE,
    TOOLS,
    REACT,
    PAGE_INTERNALS,
    outTo(`(?!context/\\w+Api$)(${APP_FOLDERS}|styles|offline)`),
  ]),
  boundary(['packs/**'], 'Of the app, the pack builder imports only lib.', [
    REACT,
    { regex: '\\.\\./src/(?!lib/)' },
  ]),
];
