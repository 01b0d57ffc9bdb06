const resolveForReanimated = require('react-native-reanimated/jest/resolver');

/** Their prebuilt entry points import native modules that the preset does not mock. */
const SOURCE_PACKAGES = ['react-native-reanimated', '@gorhom/bottom-sheet'];

function filterPackage(packageJson) {
  if (packageJson.name === 'react-native') {
    // As in the preset's own resolver, which this one replaces: its mocks need the subpaths.
    return {...packageJson, exports: undefined};
  }
  return SOURCE_PACKAGES.includes(packageJson.name)
    ? {...packageJson, main: packageJson['react-native']}
    : packageJson;
}

module.exports = (request, options) =>
  resolveForReanimated(request, {...options, packageFilter: filterPackage});
