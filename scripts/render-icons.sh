#!/usr/bin/env bash
# Renders assets/*.png from assets/source/*.svg. Needs rsvg-convert and optipng.
set -euo pipefail
cd "$(dirname "$0")/../assets"

for source_path in source/*.svg; do
  rsvg-convert "$source_path" --output "$(basename "$source_path" .svg).png"
done
optipng -quiet -strip all ./*.png
