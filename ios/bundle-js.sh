#!/bin/bash
# Xcode's "Bundle React Native code and images" phase.
# Writes the bundle's source map, and uploads it if release.config.json has a Sentry DSN.
set -e

PROJECT_ROOT="$SRCROOT/.."
BUNDLE_SCRIPT="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
SENTRY_DSN=$("$NODE_BINARY" --print 'require(process.argv[1]).sentryDsn ?? ""' "$PROJECT_ROOT/release.config.json")

if [ "$CONFIGURATION" = Release ]; then
  mkdir -p "$SRCROOT/build"
  export SOURCEMAP_FILE="$SRCROOT/build/main.jsbundle.map"
fi

if [ -n "$SENTRY_DSN" ]; then
  /bin/bash "$PROJECT_ROOT/node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$BUNDLE_SCRIPT"
else
  /bin/bash "$BUNDLE_SCRIPT"
fi
