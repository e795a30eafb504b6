ALTER TABLE users
  ADD suspended_at timestamptz,
  ADD suspension_reason text,
  ADD CHECK ((suspended_at IS NULL) = (suspension_reason IS NULL));

CREATE TABLE sign_in_backup_codes (
  digest text PRIMARY KEY,
  -- The short code of the same mail. Using either code consumes both.
  code_digest text NOT NULL,
  expires_at timestamptz NOT NULL DEFAULT now() + interval '1 hour'
);
CREATE INDEX ON sign_in_backup_codes (code_digest);

-- No worker runs the scheduled tidy_* tasks, which are now scheduled as cleanup_*.
SELECT graphile_worker.force_unlock_workers(ARRAY(
  SELECT locked_by FROM graphile_worker.jobs WHERE starts_with(task_identifier, 'tidy_')));
SELECT graphile_worker.complete_jobs(ARRAY(
  SELECT id FROM graphile_worker.jobs WHERE starts_with(task_identifier, 'tidy_')));
