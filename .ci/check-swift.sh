#!/usr/bin/env bash
# Checks the syntax and the format of every Swift file, and the syntax of the podspec.
# Parsing resolves no names, so it does not show that the calls to Apple's SDK compile.
set -euo pipefail

cd "$(dirname "$0")/.."
mapfile -t swift_files < <(git ls-files --cached --others --exclude-standard '*.swift')

swiftc -frontend -parse -swift-version 5 "${swift_files[@]}"
swift-format lint --strict --parallel --configuration .swift-format "${swift_files[@]}"
ruby -c modules/recorder/BothwaysRecorder.podspec
echo "Checked ${#swift_files[@]} Swift files"
