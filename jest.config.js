const untranspiled = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  'immer',
  'nanoid',
  'react-redux',
  'standard-navigation',
];

const inNode = (name, options) => ({
  displayName: name,
  testEnvironment: 'node',
  transform: {
    '\\.m?js$': [
      'babel-jest',
      { configFile: false, presets: [['@babel/preset-env', { targets: { node: 'current' } }]] },
    ],
  },
  transformIgnorePatterns: ['node_modules/(?!(nanoid|@react-native-async-storage)/)'],
  ...options,
});

module.exports = {
  testTimeout: 60000,
  projects: [
    inNode('unit', { testMatch: ['<rootDir>/tests/{domain,store}/**/*.test.js'] }),
    inNode('server', { testMatch: ['<rootDir>/tests/server/**/*.test.js'] }),
    {
      displayName: 'components',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/tests/components/**/*.test.js'],
      setupFiles: ['<rootDir>/tests/components/nativeModules.js'],
      moduleNameMapper: { '\\.ttf$': '<rootDir>/tests/components/font.js' },
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
    },
  ],
};
