#!/usr/bin/env bash
# Installs kotlinc, ktlint and a JDK from conda-forge. Only .ci/run calls this script.
set -euo pipefail

prefix=/opt/bothways-ci/kotlin
# The Kotlin version is the one that React Native's Gradle build uses.
packages=(kotlin=2.1.20 ktlint=1.8.0 openjdk=17)
stamp_file=$prefix/installed-packages

if [[ -f $stamp_file && $(<"$stamp_file") == "${packages[*]}" ]]; then
  exit 0
fi

rm -rf "$prefix"
micromamba create --yes --quiet --prefix "$prefix" --override-channels --channel conda-forge "${packages[@]}"
echo "${packages[*]}" >"$stamp_file"
