const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    // The default is an absolute path, which enters the cache key. With this one, all checkouts share a cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});

// Excludes Sentry's browser-only and server-only code from the bundle.
module.exports = withSentryConfig(config, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
