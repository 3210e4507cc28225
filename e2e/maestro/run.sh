#!/usr/bin/env bash
# Runs the Maestro flows on the connected device or simulator, which must have a release build.
# Usage: run.sh [FLOW_FILE...]
set -euo pipefail
cd "$(dirname "$0")/../.."

output_directory=test-results/maestro
mkdir -p "$output_directory"

# subflows/create-sample.yaml adds this video to Photos: 30 s of a pulsing tone.
ffmpeg -loglevel error -y \
  -f lavfi -i 'color=c=0x0B5C6B:s=320x240:r=5:d=30' \
  -f lavfi -i 'aevalsrc=0.5*sin(2*PI*440*t)*sin(PI*t/2.5):s=44100:d=30' \
  -pix_fmt yuv420p "$output_directory/sample.mp4"

maestro test --test-output-dir "$output_directory" "${@:-e2e/maestro}"
