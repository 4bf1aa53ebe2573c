#!/bin/sh
# An Xcode build phase: writes the version from package.json, and DYELINE_BUILD_NUMBER, into the
# built Info.plist.
set -eu

info_plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")

plutil -replace CFBundleShortVersionString -string "$version" "$info_plist_path"
plutil -replace CFBundleVersion -string "${DYELINE_BUILD_NUMBER:-1}" "$info_plist_path"
