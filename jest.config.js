const untranspiled = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  'immer',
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
  transformIgnorePatterns: ['node_modules/(?!@react-native-async-storage/)'],
  ...options,
});

const asPhone = (platform, other) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/tests/components/**/*.test.js', `!**/*.${other}.test.js`],
  setupFiles: ['<rootDir>/tests/components/nativeModules.js'],
  moduleNameMapper: { '\\.ttf$': '<rootDir>/tests/components/font.js' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
});

module.exports = {
  // The first test as a phone waits while Babel reads all of React Native.
  testTimeout: 300000,
  projects: [
    inNode('unit', { testMatch: ['<rootDir>/tests/{domain,store}/**/*.test.js'] }),
    inNode('server', { testMatch: ['<rootDir>/tests/server/**/*.test.js'] }),
    asPhone('android', 'ios'),
    asPhone('ios', 'android'),
  ],
};
