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

const babel = options => ({ '\\.(m?js|tsx?)$': ['babel-jest', { configFile: false, ...options }] });

const inNode = (name, options) => ({
  displayName: name,
  testEnvironment: 'node',
  transform: babel({ presets: [['@babel/preset-env', { targets: { node: 'current' } }]] }),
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
  moduleNameMapper: { '\\.ttf$|^@env$': '<rootDir>/tests/components/nothing.js' },
  transform: babel({
    presets: ['module:@react-native/babel-preset'],
    plugins: ['react-native-worklets/plugin'],
  }),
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
