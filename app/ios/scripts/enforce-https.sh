#!/bin/sh
# Xcode build phase. A release build may use HTTPS only.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

case "$AKIN_API_URL" in
  https://*[!/]) ;;
  *)
    echo "error: AKIN_API_URL must be an https:// URL without a trailing slash, received '$AKIN_API_URL'" >&2
    exit 1
    ;;
esac

# Debug builds need this exception to reach Metro and the development server.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
