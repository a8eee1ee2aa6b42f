#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL on this machine.
set -euo pipefail

bin=$(ls -d /usr/lib/postgresql/*/bin 2>/dev/null | sort -V | tail -n 1) || bin=$(pg_config --bindir)
cluster=$(mktemp -d)
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close(); })')

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$cluster"
  as_owner=(runuser -u postgres --)
fi
postgres_tool() { (cd "$cluster" && ${as_owner[@]+"${as_owner[@]}"} "$bin/$1" -D "$cluster/data" "${@:2}" >/dev/null); }
trap 'postgres_tool pg_ctl stop -m immediate; rm -rf "$cluster"' EXIT

postgres_tool initdb -U postgres -A trust -E UTF8 --locale C.UTF-8 --no-sync
postgres_tool pg_ctl start -l "$cluster/log" -o "-p $port -k $cluster -c listen_addresses=127.0.0.1"

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
