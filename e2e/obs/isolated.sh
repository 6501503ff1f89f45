#!/usr/bin/env bash
# Runs a command with only loopback and an empty home: bash e2e/obs/isolated.sh COMMAND...
# It also has process ids of its own, so whatever it starts ends with it.
set -euo pipefail

for program in unshare ip obs Xvfb xrandr pulseaudio pactl parec ffmpeg ffprobe ffplay; do
  if ! command -v "$program" >/dev/null; then
    echo "$program is missing. docs/setup.md lists the packages that the OBS tests need." >&2
    exit 1
  fi
done

home=$(mktemp -d -t clipperch-obs.XXXXXX)
trap 'rm -rf "$home"' EXIT
mkdir -m 700 "$home/run" "$home/tmp"

namespaces=(--net --ipc --pid --mount-proc --kill-child)
[[ $EUID == 0 ]] || namespaces+=(--map-root-user)

env -u DISPLAY -u XAUTHORITY -u WAYLAND_DISPLAY -u XDG_SESSION_TYPE -u PULSE_SERVER \
  CLIPPERCH_ISOLATED=1 HOME="$home" TMPDIR="$home/tmp" XDG_RUNTIME_DIR="$home/run" \
  XDG_CONFIG_HOME="$home/.config" XDG_DATA_HOME="$home/.local/share" \
  XDG_STATE_HOME="$home/.local/state" XDG_CACHE_HOME="$home/.cache" \
  DBUS_SESSION_BUS_ADDRESS=disabled: DBUS_SYSTEM_BUS_ADDRESS=disabled: \
  unshare "${namespaces[@]}" bash -c 'ip link set lo up && "$@"; exit' isolated "$@" <&0 &

# unshare ignores these two signals, and its own end is what ends the rest.
trap 'kill -KILL $!' INT TERM
wait $!
