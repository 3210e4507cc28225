#!/usr/bin/env bash
# Builds and runs the GoogleTest units of the core and of the Nitro binding.
#
# Usage: test-cpp.sh [GOOGLETEST_ARGUMENT...]
set -euo pipefail

cd "$(dirname "$0")/../modules/audio-engine"
cmake -S . -B build/test -DSOUNDWRIGHT_BUILD_TESTS=ON -DSOUNDWRIGHT_BUILD_NITRO_TEST=ON \
  -DCMAKE_UNITY_BUILD=ON >/dev/null
cmake --build build/test --parallel "$(getconf _NPROCESSORS_ONLN)" \
  --target soundwright-core-test soundwright-nitro-test
build/test/soundwright-core-test --gtest_brief=1 "$@"
build/test/cpp/nitro-test/soundwright-nitro-test --gtest_brief=1 "$@"
