#!/usr/bin/env bash
# Checks the syntax and the format of every Swift file, and the integrity of the files that build them.
# Parsing resolves no names, so it does not show that the calls to Apple's SDK compile.
set -euo pipefail

cd "$(dirname "$0")/.."
mapfile -t swift_files < <(git ls-files --cached --others --exclude-standard '*.swift')

swiftc -frontend -parse -swift-version 5 "${swift_files[@]}"
swift-format lint --strict --parallel --configuration .swift-format "${swift_files[@]}"
ruby .ci/check-swift-project.rb
echo "Checked ${#swift_files[@]} Swift files"
