const expoPreset = require('jest-expo/jest-preset');

// Workers inherit this zone. Its daylight-saving dates are the ones that the tests name.
process.env.TZ = 'Europe/Berlin';

const SOURCE_PATTERN = '\\.[jt]sx?$';
const [babelTransformer, babelOptions] = expoPreset.transform[SOURCE_PATTERN];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // Reading a global through Jest's sandbox is slow, so the most used ones are passed to each module.
  sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object'],
  transform: {
    ...expoPreset.transform,
    // Compiles as Metro does for the phone. Without an engine, Babel emits much slower ES5.
    [SOURCE_PATTERN]: [
      babelTransformer,
      { ...babelOptions, caller: { ...babelOptions.caller, engine: 'hermes' } },
    ],
    '\\.(tflite|wav)$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
};

module.exports = {
  // The default leaves one core unused, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['**/__tests__/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
      // LiteRT.js, which runs the real models, is ESM-only.
      transformIgnorePatterns: ['/node_modules/(?!@litertjs/[^/]+/dist/)'],
    },
    {
      ...sharedConfig,
      displayName: 'screens',
      testMatch: ['**/__tests__/**/*.test.tsx'],
      preset: 'jest-expo',
      // Metro loads these sources too. Babel cannot find the worklets in the CommonJS build.
      moduleNameMapper: {
        ...sharedConfig.moduleNameMapper,
        '^react-native-gesture-handler$': 'react-native-gesture-handler/src/index.ts',
        '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
        '^react-native-gesture-handler/(ReanimatedSwipeable)$':
          'react-native-gesture-handler/src/components/$1',
      },
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['<rootDir>/test/reduceReactOverhead.ts', 'react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setupScreenTests.ts'],
      // uuid resolves to an ESM build.
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(uuid|'),
      ),
    },
  ],
};
