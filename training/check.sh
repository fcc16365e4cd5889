#!/bin/sh
# Lints and type-checks the training code, without installing what it imports.
set -eu
cd "$(dirname "$0")"
./with-packages.sh check -m ruff check .
./with-packages.sh check -m ruff format --check .
./with-packages.sh check -m mypy
