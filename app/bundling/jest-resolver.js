const resolve = require('@react-native/jest-preset/jest/resolver');
const {isUnused} = require('./unused');

const EMPTY = require.resolve('metro-runtime/src/modules/empty-module.js');

/** Tests run without the parts that a phone's bundle leaves out. */
module.exports = (source, options) =>
  isUnused(source, options.basedir, {dev: true})
    ? EMPTY
    : resolve(source, options);
