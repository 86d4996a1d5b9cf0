#!/bin/sh
# Copies the database and the files of DATA_DIR to BACKUP_DIR, while servers keep running.
set -eu
: "${DATABASE_URL:?}" "${DATA_DIR:?}" "${BACKUP_DIR:?}"
umask 077
mkdir -p "$BACKUP_DIR"

# The dump goes first, so that the files hold every photo that it names. A failed one leaves the last in place.
pg_dump --format=custom --file="$BACKUP_DIR/meetup.dump.partial" "$DATABASE_URL"
for entry in "$DATA_DIR"/*; do
  # Providers' pictures are only a cache.
  if [ -e "$entry" ] && [ "${entry##*/}" != event-images ]; then rsync -a --delete "$entry" "$BACKUP_DIR/"; fi
done
mv "$BACKUP_DIR/meetup.dump.partial" "$BACKUP_DIR/meetup.dump"
echo "Backed up to $BACKUP_DIR."
