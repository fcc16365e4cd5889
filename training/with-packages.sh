#!/bin/sh
# Usage: with-packages.sh SET ARGUMENTS...
# Runs Python, in an environment of its own, with the packages of requirements/SET.txt.
set -eu
training=$(cd "$(dirname "$0")" && pwd)
requirements="$training/requirements/$1.txt"
venv="$training/.venv-$1"
shift
if ! cmp -s "$requirements" "$venv/installed.txt"; then
  python3 -m venv "$venv"
  "$venv/bin/pip" install --quiet --requirement "$requirements" >&2
  cp "$requirements" "$venv/installed.txt"
fi
PYTHONPATH="$training" exec "$venv/bin/python" "$@"
