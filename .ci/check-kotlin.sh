#!/usr/bin/env bash
# Runs ktlint on every Kotlin file. It is the only syntax check of the files that import the Android SDK.
set -euo pipefail

cd "$(dirname "$0")/.."
git ls-files -z --cached --others --exclude-standard '*.kt' '*.kts' | xargs -0 ktlint --relative
