import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const RESTRICTED_SYNTAX = [
  {
    selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
    message: 'Use the Clock service.',
  },
  {
    selector: 'MemberExpression[object.name="Date"][property.name="now"]',
    message: 'Use the Clock service.',
  },
  { selector: 'Literal[value=/^#[0-9a-fA-F]{6,8}$/]', message: 'Use a theme colour.' },
  {
    selector: 'JSXOpeningElement[name.name="Pressable"]:not(FunctionDeclaration[id.name="Touchable"] *)',
    message: 'Use Touchable, which filters double taps.',
  },
];

const LITERAL_TEXT_MESSAGE = 'Move this text to src/i18n/locales/en';
const PHRASE_PATTERN = String.raw`/\b[A-Za-z]{2,} | [a-z]{2,}\b/`;

/** Text outside JSX, which i18next/no-literal-string skips: a phrase, or a capitalized word in a text property. */
const LITERAL_TEXT_SYNTAX = [
  `:matches(Literal[value=${PHRASE_PATTERN}], TemplateElement[value.raw=${PHRASE_PATTERN}])` +
    ':not(JSXElement *, NewExpression[callee.name=/Error$/] *, CallExpression[callee.object.name="console"] *)',
  'Property[key.name=/^(label|title|subtitle|description|message|hint|placeholder)$/] > Literal[raw=/^.[A-Z]/]',
].map(selector => ({ selector, message: LITERAL_TEXT_MESSAGE }));

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'functions/lib', 'vendor']),
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['src/data/**'], rules: { 'max-lines': 'off' } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass a service from dev/ instead.' }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.6 MB of bytecode.',
            },
            {
              name: 'dayjs/plugin/timezone',
              message: 'It returns Invalid Date on Hermes; use features/calendar/timeZone.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/services/device/**', 'src/theme/**'],
    rules: {
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    // `npm run test:zones` covers only the ignored directories, so no other feature may depend on the system's zone.
    files: ['src/features/**/*.ts'],
    ignores: [...TEST_FILES, 'src/features/{calendar,sync,times,transfer}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...RESTRICTED_SYNTAX,
        { selector: 'Identifier[name=/^(Date|DateTimeFormat|dayjs)$/]', message: 'Use features/calendar.' },
      ],
    },
  },
  {
    files: ['src/{app,components,hooks,navigation,screens,widgets}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      // Every prop is checked unless it is listed here or its type is a union of string literals.
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          message: LITERAL_TEXT_MESSAGE,
          'should-validate-template': true,
          'jsx-attributes': { exclude: ['key', 'style', 'testID', 'clickAction'] },
          'jsx-components': { exclude: ['Svg'] },
          callees: { exclude: ['t', 'showToast', 'navigate', 'popTo', 'replace'] },
          words: { exclude: [String.raw`([^A-Za-z]|\\n)*`] },
        },
      ],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, ...LITERAL_TEXT_SYNTAX],
    },
  },
);
