-- An application never changes what it shows. New documents or a new name replace it with another,
-- so a decision always applies to exactly what the reviewer saw.
CREATE TABLE verification_applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  business_name text NOT NULL,
  -- The name that the documents were sent for, when a rename caused this application.
  previous_name text,
  doc_urls text[] NOT NULL,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'verified', 'rejected', 'replaced')),
  reason text,
  reviewer_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  decided_at timestamptz
);
CREATE INDEX ON verification_applications (business_id, seq);
CREATE INDEX ON verification_applications (reviewer_id) WHERE reviewer_id IS NOT NULL;
CREATE INDEX ON verification_applications (seq) WHERE status = 'pending';
CREATE UNIQUE INDEX ON verification_applications (business_id) WHERE status = 'pending';

CREATE INDEX ON users (id) WHERE is_reviewer;
