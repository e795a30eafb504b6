CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  subject text NOT NULL CHECK (subject IN ('product', 'business', 'request', 'conversation')),
  -- No foreign key, so that deleting the subject does not delete the report.
  subject_id uuid NOT NULL,
  -- The reported person, and the role and business in which they acted.
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  owner_role text NOT NULL CHECK (owner_role IN ('buyer', 'owner')),
  business_id uuid REFERENCES businesses ON DELETE SET NULL,
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  reason text NOT NULL,
  note text NOT NULL,
  -- The subject as it was when reported, which later edits do not change.
  title text NOT NULL,
  description text NOT NULL,
  photo_urls text[] NOT NULL,
  messages jsonb NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON reports (status, seq);
CREATE INDEX ON reports (owner_id);
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (business_id);
CREATE INDEX ON reports (subject_id);
CREATE UNIQUE INDEX ON reports (subject_id, reporter_id) WHERE status = 'open';
-- For media/references.js.
CREATE INDEX ON reports USING gin (photo_urls) WITH (fastupdate = off) WHERE photo_urls <> '{}';

-- Append-only: who decided what, and why.
CREATE TABLE moderation_decisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  reviewer_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL CHECK (action IN ('dismiss', 'hide', 'unhide', 'suspend', 'restore')),
  reason text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON moderation_decisions (report_id);
CREATE INDEX ON moderation_decisions (reviewer_id);

-- Parallel to doc_urls: 'registration' or 'identity'. Empty when the applicant did not say.
ALTER TABLE verification_applications ADD doc_kinds text[] NOT NULL DEFAULT '{}';
