const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Development builds download their areas from Metro: see src/config/packHost.ts. */
function withLocalPacks(metro) {
  const tsx = require('tsx/cjs/api');
  const { PHONE_PACKS } = tsx.require('./scripts/paths.ts', __filename);
  const { mountPacks } = tsx.require('./scripts/mountPacks.ts', __filename);
  const packs = mountPacks(PHONE_PACKS);
  return (request, response, next) =>
    packs(request, response, () => metro(request, response, next));
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  server: { enhanceMiddleware: withLocalPacks },
});
