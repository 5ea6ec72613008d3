const PORTABLE_DIRECTORIES = ['src/API', 'src/Core', 'src/Redux'];
const TEST_FILES = ['**/*.test.js', 'test/**/*.js'];

// React Compiler skips or miscompiles a component that breaks one of these.
const COMPILER_RULES = {
  'react-hooks/globals': 'error',
  'react-hooks/immutability': 'error',
  'react-hooks/incompatible-library': 'error',
  'react-hooks/preserve-manual-memoization': 'error',
  'react-hooks/purity': 'error',
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Identifier[name="formState"]',
      message:
        'Use useFormState: useForm mutates formState on one object, so a compiled component keeps a stale value.',
    },
  ],
};

const restrictImports = zones => ['error', { basePath: __dirname, zones }];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/all'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'build/', '*.d.ts'],
  rules: {
    'import/no-duplicates': 'error',
    'no-empty': 'error',
    'react-native/no-color-literals': 'error',
    'react-native/no-inline-styles': 'error',
    'react-native-a11y/has-accessibility-hint': 'off',
  },
  overrides: [
    {
      files: ['App.js', 'index.js', 'src/**/*.js'],
      excludedFiles: TEST_FILES,
      rules: {
        ...COMPILER_RULES,
        'import/no-restricted-paths': restrictImports([
          { target: ['App.js', 'index.js', 'src'], from: ['dev', 'test'] },
          {
            target: ['App.js', 'src/*.js', 'src/!(Native)/**'],
            from: 'src/Native',
            message: 'Use the injected platform object.',
          },
          { target: 'src/Core', from: 'src', except: ['Core'] },
          { target: 'src/Control', from: 'src/Component' },
          {
            target: PORTABLE_DIRECTORIES,
            from: ['src/Component', 'src/Context', 'src/Control', 'src/Hooks'],
          },
        ]),
      },
    },
    {
      // Node runs these directories in the simulation and the in-memory API.
      files: PORTABLE_DIRECTORIES.map(directory => `${directory}/**/*.js`),
      excludedFiles: TEST_FILES,
      rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
    },
    {
      files: ['dev/**/*.js', 'test/**/*.js', 'server/**/*.js'],
      env: { browser: true, node: true },
    },
    {
      files: TEST_FILES,
      env: { jest: true, node: true },
      rules: {
        'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
      },
    },
    // @babel/eslint-parser crashes on the Flow codegen specs.
    { files: ['specs/*.js'], parser: 'hermes-eslint' },
  ],
};
