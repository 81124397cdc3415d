const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** From the top down. A folder imports only from its own row and the rows below it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['stores'],
  ['services'],
  ['rules'],
  ['types'],
  ['utils', 'theme', 'locales'],
];
const OUTSIDE_PRODUCT = ['dev', 'test', 'bench', 'scripts', 'plugins'];
const PRODUCT = LAYERS.flat().map((folder) => `${folder}/**/*.{ts,tsx}`);

const ONE_WAY_ZONES = [
  ...LAYERS.map((target, row) => ({
    target,
    from: [...OUTSIDE_PRODUCT, ...LAYERS.slice(0, row).flat()],
    message: 'A folder imports only from those below it.',
  })),
  { target: 'services/device', from: 'services', except: ['./device'] },
];

const DEVICE_MODULES = {
  regex: '^(expo-(?!(router|image|status-bar|font)(/|$))|@react-native-async-storage/|idb-keyval$)',
  message: 'Reach the device through an adapter in services/device.',
};
const ADAPTER_BY_PATH = {
  regex: '^\\.(.*/)?device/',
  message: 'Import an adapter as @/services/device/<name>, so that a fake can take its place.',
};
const NODE_MODULES = { regex: '^node:', message: 'The app does not run on Node.' };
const VIEW_MODULES = {
  regex: '^(@?react|@?expo|@shopify|zustand)',
  message: 'Rules are pure functions, with no React and no device.',
};

const refuse = (message, ...selectors) => selectors.map((selector) => ({ selector, message }));

const COLOUR = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()|px.*(#|rgba?\\()/i';
const COLOUR_NAME = '/^(transparent|white|black|gr[ae]y|red|green|blue|yellow|orange)$/';
const LOOSE_COLOURS = refuse(
  'Take colours from theme/.',
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  `:matches(Property, JSXAttribute, ConditionalExpression) > Literal[value=${COLOUR_NAME}]`,
);

const WORD = '/[a-z\\u3040-\\u30fa\\u3400-\\u9fff\\uac00-\\ud7a3]/i';
const WORDED_PROP =
  'JSXAttribute[name.name=/^(accessibility(Label|Hint)|aria-label|alt|placeholder|title|label|hint|message)$/]';
const SHOWN = `:matches(JSXElement, JSXFragment, ${WORDED_PROP}) > JSXExpressionContainer`;
const WORDS = `Literal[raw=/^['"]/][value=${WORD}]`;
const LOOSE_WORDS = refuse(
  'Take words from locales/.',
  `JSXText[value=${WORD}]`,
  `${WORDED_PROP} > ${WORDS}`,
  `${SHOWN} > ${WORDS}`,
  `${SHOWN} > :matches(ConditionalExpression, LogicalExpression) > ${WORDS}`,
  `${SHOWN} > TemplateLiteral > TemplateElement[value.cooked=${WORD}]`,
);

const SLOW_ON_HERMES = refuse(
  'This makes an Intl object on every call. Keep one, and use it again.',
  'MemberExpression[property.name=/^(localeCompare|toLocale(Date|Time)?String)$/]',
);
const MISSING_FROM_HERMES = refuse(
  "Hermes, the phones' JavaScript engine, lacks this.",
  'MemberExpression[object.name="Intl"][property.name=/^(PluralRules|DisplayNames|RelativeTimeFormat|Segmenter|ListFormat|DurationFormat|Locale|supportedValuesOf)$/]',
  'MemberExpression[property.name=/^(toSorted|formatToParts)$/]',
  'MemberExpression[object.name=/^(globalThis|window)$/][property.name="crypto"]',
);
const BROWSER_GLOBALS = ['crypto', 'document', 'indexedDB', 'localStorage'].map((name) => ({
  name,
  message: 'Phones lack this. It belongs in a .web file.',
}));

const IMPURE = refuse(
  'A rule is handed the time and its ids, and waits for nothing.',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
  'MemberExpression[object.name="Math"][property.name="random"]',
  'CallExpression[callee.name=/^(fetch|setTimeout|setInterval)$/]',
);

// ESLint replaces a rule's options instead of merging them, so each block gives its whole list.
const syntax = (...lists) => ({ 'no-restricted-syntax': ['error', ...lists.flat()] });
const imports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  globalIgnores(['.cache', '.expo', 'android', 'ios', 'dist', 'coverage', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    // TypeScript checks what a module exports, and these would parse every library to do it again.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: PRODUCT,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: ONE_WAY_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      ...imports(DEVICE_MODULES, ADAPTER_BY_PATH, NODE_MODULES),
      ...syntax(LOOSE_COLOURS, LOOSE_WORDS, SLOW_ON_HERMES, MISSING_FROM_HERMES),
    },
  },
  { files: ['services/device/**'], rules: imports(NODE_MODULES) },
  { files: ['theme/**'], rules: syntax(SLOW_ON_HERMES, MISSING_FROM_HERMES) },
  {
    files: ['rules/**', 'types/**'],
    rules: {
      ...imports(DEVICE_MODULES, VIEW_MODULES, NODE_MODULES),
      ...syntax(LOOSE_COLOURS, SLOW_ON_HERMES, MISSING_FROM_HERMES, IMPURE),
    },
  },
  {
    files: PRODUCT.map((inProduct) => [inProduct, '**/*.web.*']),
    rules: {
      'no-restricted-globals': 'off',
      ...syntax(LOOSE_COLOURS, LOOSE_WORDS, SLOW_ON_HERMES),
    },
  },
]);
