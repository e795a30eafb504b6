CREATE SEQUENCE notification_seq;

-- One row per recipient, kind and subject: a repeated event updates its row.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint NOT NULL DEFAULT nextval('notification_seq'),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  role text NOT NULL CHECK (role IN ('buyer', 'owner', 'courier')),
  -- The recipient's business when role is 'owner', and otherwise the other party's.
  business_id uuid REFERENCES businesses ON DELETE CASCADE,
  -- The order, request, conversation, product, business or user. The kind determines which.
  subject_id uuid NOT NULL,
  detail text NOT NULL DEFAULT '',
  is_read boolean NOT NULL DEFAULT false,
  is_mail_pending boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON notifications (subject_id, user_id, kind, coalesce(business_id, user_id));
CREATE INDEX ON notifications (user_id, seq);
CREATE INDEX ON notifications (user_id) WHERE NOT is_read;
CREATE INDEX ON notifications (business_id);
CREATE INDEX ON notifications (expires_at);

-- When each user was last sent a notification mail.
ALTER TABLE demand_emails RENAME TO notification_mails;
ALTER TABLE notification_mails RENAME owner_id TO user_id;

INSERT INTO notifications (user_id, kind, role, business_id, subject_id, created_at, expires_at)
SELECT owner_id, 'request_matched', 'owner', business_id, request_id, requests.created_at, expires_at
FROM request_matches
JOIN requests ON requests.id = request_id
JOIN businesses ON businesses.id = business_id
WHERE unread AND NOT EXISTS (
  SELECT FROM blocks WHERE (blocker_id, blocked_id) IN ((owner_id, buyer_id), (buyer_id, owner_id)))
ORDER BY requests.seq;

ALTER TABLE request_matches DROP unread;

INSERT INTO notifications (user_id, kind, role, business_id, subject_id, detail, created_at,
                           expires_at)
SELECT owner_id, 'order_placed', 'owner', business_id, orders.id, title, orders.created_at,
       now() + interval '30 days'
FROM orders JOIN businesses ON businesses.id = business_id
WHERE status = 'placed'
ORDER BY orders.seq;

-- No worker handles this task any more.
SELECT graphile_worker.complete_jobs(ARRAY(
  SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'email_matched_owners'));
