const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const typescriptEslint = require('typescript-eslint')

const TEST_FILES = ['test/**', 'e2e/**', '**/__tests__/**']

const DEV_CODE = {
  regex: '^(@dev/|@test/|(\\.\\.?/)+(dev|test)/)',
  message: 'The app must not import dev/ or test/.',
}
const DEVICE_ADAPTERS = {
  regex: '(services|^\\.)/device(/|$)',
  message: 'Only index.ts imports the device adapters.',
}
const NATIVE_PACKAGES = {
  regex: '^(react$|react-native|@react-native|@react-navigation|expo|@expo)',
  message: 'This layer also runs under Node, so it imports no React Native or Expo package.',
}

/** Imports point one way: a layer imports none of the `upperLayers` directories of src/. */
function restrictImports(files, upperLayers, otherPatterns) {
  const layerPatterns = upperLayers.map(layer => ({
    regex: `^(@app/|\\.\\./)${layer}(/|$)`,
    message: `This layer is below ${layer}.`,
  }))
  const patterns = [DEV_CODE, ...layerPatterns, ...otherPatterns]
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'theme']
const NODE_LAYER_PATTERNS = [DEVICE_ADAPTERS, NATIVE_PACKAGES]

module.exports = defineConfig([
  globalIgnores([
    'android/',
    'ios/',
    'dev/workspace/',
    'modules/*/build/',
    '**/dist/',
    '**/generated/',
    '**/.expo/',
  ]),
  expoConfig,
  {
    // The type checker and Jest resolve imports. These rules would parse every dependency again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'The app has no branch for the web.' },
      ],
    },
  },
  restrictImports(['index.ts'], [], []),
  restrictImports(['src/**', 'App.tsx'], [], [DEVICE_ADAPTERS]),
  restrictImports(['src/{components,hooks}/**'], ['screens'], [DEVICE_ADAPTERS]),
  restrictImports(['src/modules/**', 'src/store.ts'], UI_LAYERS, NODE_LAYER_PATTERNS),
  restrictImports(
    ['src/engine/**', 'src/services/*.ts'],
    [...UI_LAYERS, 'modules', 'store'],
    NODE_LAYER_PATTERNS,
  ),
  restrictImports(['src/services/device/**'], [...UI_LAYERS, 'modules', 'store'], []),
  restrictImports(
    ['src/lib/**'],
    [...UI_LAYERS, 'modules', 'store', 'engine', 'services'],
    NODE_LAYER_PATTERNS,
  ),
])
