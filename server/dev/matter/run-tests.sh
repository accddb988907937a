#!/usr/bin/env bash
# Runs tests/matter_integration in a new network namespace, which Matter's multicast cannot leave.
# Arguments are passed to pytest. Needs Linux, iproute2, Node 22.13 or later and PostgreSQL's Unix socket.
set -euo pipefail
cd "$(dirname "$0")"

if [[ package-lock.json -nt node_modules/.package-lock.json ]]; then
  npm ci --engine-strict --ignore-scripts --no-audit --no-fund
fi
export PATH="$PWD/node_modules/.bin:$PATH:/usr/sbin"

unshare_options=(--net)
if ((EUID != 0)); then
  unshare_options+=(--map-root-user)
  # libpq would otherwise connect as the namespace's root.
  export PGUSER="${PGUSER:-$(id -un)}"
fi

cd ../..
exec unshare "${unshare_options[@]}" bash -euc '
  ip link set lo up
  ip link add matter0 type veth peer name matter1
  ip address add fd00:5::1/64 dev matter0 nodad
  ip link set matter0 up
  ip link set matter1 up
  exec poetry run pytest -q tests/matter_integration "$@"
' bash "$@"
