// Far from Singapore, so that a time shown in the device's zone fails a test.
process.env.TZ = 'America/Los_Angeles';

const SOURCE = '\\.[jt]sx?$';

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/test/support/environment.js',
    setupFilesAfterEnv: [
      '<rootDir>/test/support/native-mocks.tsx',
      '<rootDir>/test/support/map-and-location-mocks.tsx',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '\\.pmtiles$': '<rootDir>/test/support/asset-stub.js',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    // Tests run the code as React Compiler leaves it, as the app does.
    transform: {
      ...preset.transform,
      [SOURCE]: [
        'babel-jest',
        {
          caller: {
            ...preset.transform[SOURCE][1].caller,
            supportsReactCompiler: true,
          },
        },
      ],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify|'),
    ),
  };
};

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 60_000,
};
