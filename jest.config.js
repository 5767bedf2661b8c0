const expoPreset = require('jest-expo/jest-preset');

// Workers inherit this zone. Its daylight-saving dates are the ones that the tests name.
process.env.TZ = 'Europe/Berlin';

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    ...expoPreset.transform,
    '\\.(tflite|wav)$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
};

module.exports = {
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
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setupScreenTests.ts'],
      // uuid resolves to an ESM build.
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(uuid|'),
      ),
    },
  ],
};
