#!/bin/sh
# The Hermes compiler of Release builds. React Native's Xcode script accepts a
# compiler path but no compiler flags. See "Bytecode size" in docs/release.md.
set -eu

exec "$HERMESC_PATH" -fstrip-function-names "$@"
