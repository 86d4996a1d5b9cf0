#!/bin/sh
# Restores BACKUP_DIR into an empty database and DATA_DIR.
set -eu
: "${DATABASE_URL:?}" "${DATA_DIR:?}" "${BACKUP_DIR:?}"
umask 077

tables=$(psql --no-psqlrc -Atc "SELECT count(*) FROM pg_tables WHERE schemaname = 'public'" "$DATABASE_URL")
if [ "$tables" != 0 ]; then
  echo "The database is not empty, so nothing was restored. Stop the server, drop the database and create it again." >&2
  exit 1
fi
pg_restore --no-owner --single-transaction --dbname="$DATABASE_URL" "$BACKUP_DIR/meetup.dump"
mkdir -p "$DATA_DIR"
rsync -a --exclude='/meetup.dump*' "$BACKUP_DIR/" "$DATA_DIR/"
echo "Restored from $BACKUP_DIR."
