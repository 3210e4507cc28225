#!/usr/bin/env bash
# Checks the format of all C++, and runs clang-tidy on the core, the host executable and their tests.
set -euo pipefail

cd "$(dirname "$0")/../modules/audio-engine"
find cpp -name '*.[ch]pp' -print0 | xargs -0 clang-format --dry-run --Werror

cmake -S . -B build/lint -DSOUNDWRIGHT_BUILD_TESTS=ON -DCMAKE_UNITY_BUILD=ON >/dev/null
node -p "require('./build/lint/compile_commands.json').map(entry => entry.file).join('\0')" |
  tr -d '\n' | xargs -0 -n 1 -P "$(getconf _NPROCESSORS_ONLN)" clang-tidy -p build/lint --quiet
