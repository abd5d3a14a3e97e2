#!/bin/bash
# Xcode build phase: copies the web view pages, the fonts and the alarm sound into the app.
set -eo pipefail

# Sets NODE_BINARY from .xcode.env.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
cd "$SRCROOT/.."

if [[ "$CONFIGURATION" == Release ]]; then
  "$NODE_BINARY" --import tsx scripts/checkServerUrl.ts
fi
"$NODE_BINARY" --import tsx webview/build.ts

resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
rm -rf "$resources_directory/webview" "$resources_directory/fonts"
cp -R build/assets/webview src/assets/fonts "$resources_directory/"
cp android/app/src/main/res/raw/alarm.wav "$resources_directory/"
