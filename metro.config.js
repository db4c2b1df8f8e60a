const { statSync } = require('node:fs');
const { join, sep } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Values from .env are compiled in, and Metro would otherwise keep the old ones in its cache.
  cacheVersion: String(statSync(join(__dirname, '.env'), { throwIfNoEntry: false })?.mtimeMs),
  resolver: { blockList: [new RegExp(`^${escapeRegExp(join(__dirname, 'functions', sep))}`)] },
});
