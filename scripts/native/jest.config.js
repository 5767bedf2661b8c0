const expoPreset = require('jest-expo/jest-preset');

// The suffix keeps these files out of `npm test`, which needs only Node.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/scripts/native'],
  testMatch: ['**/__tests__/*.check.ts'],
  transform: expoPreset.transform,
  transformIgnorePatterns: ['/node_modules/'],
};
