#!/usr/bin/env bash
# Runs the tests that are too slow for CI: the `extended` project, and then the `engine` project
# under AddressSanitizer and UndefinedBehaviorSanitizer.
set -euo pipefail

cd "$(dirname "$0")/.."
# One at a time: several of these tests write gigabytes or use every core.
npx jest --selectProjects extended --runInBand

build_directory="$PWD/modules/audio-engine/build/address-sanitizer"
cmake -S modules/audio-engine -B "$build_directory" -DCMAKE_UNITY_BUILD=ON \
  -DSOUNDWRIGHT_SANITIZERS=address,undefined,float-cast-overflow >/dev/null
cmake --build "$build_directory" --target soundwright-engine --parallel "$(getconf _NPROCESSORS_ONLN)"
SOUNDWRIGHT_ENGINE_EXECUTABLE="$build_directory/soundwright-engine" npx jest --selectProjects engine
