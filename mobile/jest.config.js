const UNTRANSPILED =
  '(jest-)?react-native|@react-native|expo|@expo|nativewind|standard-navigation|@gorhom|@shopify|@notifee|@turf|robust-predicates|point-in-polygon-hao';

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: ['<rootDir>/src/testing/setup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: `${__dirname}/babel.config.js`,
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED})`],
  })),
};
