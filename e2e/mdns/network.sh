#!/usr/bin/env bash
# This namespace plays the phone, with Avahi as its resolver. "computer" is across a veth pair.
set -euo pipefail

if [[ $$ != 1 ]]; then
  echo 'This rewires the network that it runs in. Use `npm run test:mdns`.' >&2
  exit 1
fi

mount -t tmpfs tmpfs /run
export HOME=/run/home TMPDIR=/run/tmp DBUS_SYSTEM_BUS_ADDRESS=unix:path=/run/bus
mkdir "$HOME" "$TMPDIR"
hostname studio

ip netns add computer
ip link add wifi type veth peer name lan netns computer
ip link set lo up
ip address add 192.168.77.2/24 dev wifi
ip link set wifi up
ip -n computer link set lo up
ip -n computer link set lan up

# Avahi gives its folder to the user "avahi", and a user namespace has only root.
printf '%s:x:0:0::/run/home:/bin/sh\n' root avahi >/run/passwd
printf '%s:x:0:\n' root avahi >/run/group
mount --bind /run/passwd /etc/passwd
mount --bind /run/group /etc/group

printf '%s\n' '[server]' use-ipv6=no '[wide-area]' enable-wide-area=no \
  '[publish]' disable-publishing=yes >/run/avahi.conf
dbus-daemon --session --address="$DBUS_SYSTEM_BUS_ADDRESS" --fork
avahi-daemon --file=/run/avahi.conf --daemonize --no-drop-root --no-chroot --no-rlimits

CLIPPERCH_ISOLATED=1 node scripts/run.mjs e2e/mdns/checks.ts
