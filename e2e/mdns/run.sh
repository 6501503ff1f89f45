#!/usr/bin/env bash
# Checks the built companion from another machine's side. Both machines are network
# namespaces made here, with mounts and process ids of their own: nothing reaches a real
# network, and everything started in them ends with this script.
set -euo pipefail
cd "$(dirname "$0")/../.."
PATH=$PATH:/usr/sbin

for program in unshare ip dbus-daemon avahi-daemon avahi-browse; do
  if ! command -v "$program" >/dev/null; then
    echo "$program is missing. On Debian: apt install util-linux iproute2 dbus avahi-daemon avahi-utils" >&2
    exit 1
  fi
done

npm run --silent desktop:build

namespaces=(--net --uts --pid --mount-proc --kill-child)
[[ $EUID == 0 ]] || namespaces+=(--map-root-user)
env -i PATH="$PATH" unshare "${namespaces[@]}" bash e2e/mdns/network.sh &

# unshare ignores these two signals.
trap 'kill -KILL $!' INT TERM
wait $!
