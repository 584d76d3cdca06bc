#!/usr/bin/env bash
# Runs React Native's codegen for both platforms, and checks that it finds the recorder's specs through autolinking.
set -euo pipefail

cd "$(dirname "$0")/.."
output_directory=out/codegen
rm -rf "$output_directory"
npx react-native codegen --platform all --outputPath "$output_directory" >/dev/null

for symbol in 'class NativeRecorderSpec ' '@protocol NativeRecorderSpec ' \
  'interface CameraPreviewViewManagerInterface' 'CameraPreviewViewComponentDescriptor' \
  '@"RecorderModule"' '@"CameraPreviewComponentView"'; do
  if ! grep -rqF "$symbol" "$output_directory"; then
    echo "$output_directory does not contain '$symbol'" >&2
    exit 1
  fi
done
echo "Generated the recorder's interfaces for iOS and Android"
