import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/test-utils/**', '**/jest.setup.*', 'e2e/**'];

/** Each layer may import the layers after it, never the ones before it. */
const MOBILE_LAYERS = ['app', 'components', 'hooks', 'services', 'store', 'adapters'];

const DEV_IMPORTS = {
  regex: '^@furrow/dev|^(\\.\\./)+dev/',
  message: 'Only dev/ and tests import dev/.',
};
const PROGRAM_IMPORTS = {
  regex: '^@furrow/(mobile|wear|server|portal)',
  message: 'Programs share code only through core, theme and watch-link.',
};
const NATIVE_ADAPTER_IMPORTS = {
  regex: 'adapters/(.+/native/|createNativeAdapters)',
  message: 'Only an entry imports a real adapter. Use the injected one.',
};
const PLATFORM_IMPORTS = {
  regex: '^(node:|react($|-)|expo($|-)|@expo|@react-native)',
  message: 'This code runs headless on Hermes and on Node. Use an adapter.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.build/',
    '.prebuild-*/',
    '{mobile,wear}/{android,ios}/',
    'dev/.data/',
  ]),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'no-empty': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript reports these, and each of them parses every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['*/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  restrictImports(['{mobile,wear,watch-link,server,portal}/**'], [DEV_IMPORTS, PROGRAM_IMPORTS]),
  restrictImports(
    ['{mobile,wear}/{app,components,hooks}/**', '{mobile,wear}/*App.tsx'],
    [DEV_IMPORTS, PROGRAM_IMPORTS, NATIVE_ADAPTER_IMPORTS],
  ),
  restrictImports(
    ['{core,theme}/**', '{mobile,wear}/{services,store}/**'],
    [DEV_IMPORTS, PROGRAM_IMPORTS, NATIVE_ADAPTER_IMPORTS, PLATFORM_IMPORTS],
  ),
  {
    files: ['mobile/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: MOBILE_LAYERS.slice(1).map((layer) => ({
            target: `mobile/${layer}`,
            from: MOBILE_LAYERS.slice(0, MOBILE_LAYERS.indexOf(layer)).map(
              (name) => `mobile/${name}`,
            ),
          })),
        },
      ],
    },
  },
  {
    files: ['{core,mobile,wear}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'Array', property: 'fromAsync', message: 'Hermes lacks it.' },
        { object: 'Alert', property: 'alert', message: 'Use ConfirmDialog.' },
      ],
    },
  },
  {
    files: ['mobile/**/*.tsx'],
    ignores: ['mobile/components/ui/Pressable.tsx', 'mobile/adapters/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
          message: 'On a phone, NativeWind drops a function `style`. Use `active:` classes.',
        },
        {
          selector:
            'ImportDeclaration[source.value=/^(react-native|expo-router)/] > ImportSpecifier[imported.name=/^(Pressable|Touchable.*|Button|Switch|Link)$/]',
          message: 'Use components/ui/Pressable, which ignores the second tap of a double tap.',
        },
        {
          selector: 'JSXOpeningElement[name.name="Text"] > JSXAttribute[name.name="onPress"]',
          message: 'Wrap the text in components/ui/Pressable.',
        },
      ],
    },
  },
);
