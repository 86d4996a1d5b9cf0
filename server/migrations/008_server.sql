-- One queue for every mail that no request waits for.
ALTER TABLE away_mails RENAME TO mail_queue;
ALTER INDEX away_mails_pkey RENAME TO mail_queue_pkey;
ALTER INDEX away_mails_due RENAME TO mail_queue_due;
ALTER TABLE mail_queue
  DROP CONSTRAINT away_mails_kind_check,
  ALTER COLUMN subject_id TYPE text,
  -- Set, and due_at cleared, on a sent mail that holds back the next one like it.
  ADD COLUMN sent_at timestamptz;
CREATE INDEX mail_queue_sent ON mail_queue (kind, sent_at) WHERE sent_at IS NOT NULL;
