#!/bin/sh
# Usage: build.sh DATA_DIR [--cache DIR] [--out DIR]
# Rebuilds the built-in sorter's weights.
exec "$(dirname "$0")/with-packages.sh" build -m sorter.build "$@"
