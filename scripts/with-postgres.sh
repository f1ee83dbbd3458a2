#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set: to the one given, or else to a throwaway Debian cluster.
set -euo pipefail
[ -z "${TEST_DATABASE_URL:-}" ] || exec "$@"
exec pg_virtualenv -t -i '--encoding=UTF8 --locale=C.UTF-8' -o fsync=on -o max_connections=200 \
  bash -c 'TEST_DATABASE_URL="postgres://$PGUSER:$PGPASSWORD@127.0.0.1:$PGPORT/postgres" exec "$@"' - "$@"
