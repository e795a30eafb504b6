-- Degrees of longitude that are sure to cover a radius: all of them near a pole or the date line.
CREATE FUNCTION longitude_reach(lat float8, lng float8, km integer) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
  WHEN abs(lat) > 88 THEN 360
  WHEN abs(lng) + km / 111.0 / cosd(abs(lat) + 1) > 180 THEN 360
  ELSE km / 111.0 / cosd(abs(lat) + 1)
END;

CREATE TABLE requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  buyer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  -- To three decimals, about 100 m.
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  radius_km integer NOT NULL CHECK (radius_km BETWEEN 1 AND 100),
  -- A box a little larger than the radius, which indexes can test before anything is measured.
  south float8 GENERATED ALWAYS AS (lat - radius_km / 111.0) STORED,
  north float8 GENERATED ALWAYS AS (lat + radius_km / 111.0) STORED,
  west float8 GENERATED ALWAYS AS (lng - longitude_reach(lat, lng, radius_km)) STORED,
  east float8 GENERATED ALWAYS AS (lng + longitude_reach(lat, lng, radius_km)) STORED,
  category text NOT NULL,
  -- An open request also reads as expired once expires_at has passed.
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'matched', 'closed', 'expired', 'cancelled')),
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL,
  raised_until timestamptz,
  -- Null until the matcher has stored its result.
  scored_at timestamptz,
  budget bigint CHECK (budget >= 0),
  currency text NOT NULL,
  text text NOT NULL,
  photos text[] NOT NULL DEFAULT '{}',
  extras jsonb NOT NULL DEFAULT '{}'
);
CREATE INDEX ON requests (buyer_id, seq);
CREATE INDEX ON requests (seq, south, north, west, east) WHERE status = 'open';
CREATE INDEX ON requests (raised_until) WHERE status = 'open' AND raised_until IS NOT NULL;
CREATE INDEX ON requests (created_at) WHERE scored_at IS NULL;

-- Kept while the request is open.
CREATE TABLE request_matches (
  request_id uuid REFERENCES requests ON DELETE CASCADE,
  business_id uuid REFERENCES businesses ON DELETE CASCADE,
  -- A copy of requests.seq, so that one index holds a feed's order.
  request_seq bigint NOT NULL,
  score double precision NOT NULL CHECK (score BETWEEN 0 AND 1),
  notified_at timestamptz,
  unread boolean NOT NULL DEFAULT false,
  PRIMARY KEY (request_id, business_id)
);
CREATE INDEX ON request_matches (business_id, score, request_seq);
CREATE INDEX ON request_matches (business_id) WHERE unread;

CREATE TABLE offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  request_id uuid NOT NULL REFERENCES requests ON DELETE CASCADE,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  -- A sent offer reads as withdrawn once its branch is gone.
  branch_id uuid REFERENCES branches ON DELETE SET NULL,
  product_id uuid REFERENCES products ON DELETE SET NULL,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  -- For a loan, the amount lent.
  price bigint NOT NULL CHECK (price >= 0),
  total_repayable bigint CHECK (total_repayable >= price),
  term_months integer CHECK (term_months > 0),
  currency text NOT NULL,
  title text NOT NULL DEFAULT '',
  note text NOT NULL DEFAULT '',
  -- A sent offer also reads as expired once valid_until has passed.
  status text NOT NULL DEFAULT 'sent'
    CHECK (status IN ('sent', 'accepted', 'declined', 'withdrawn', 'expired')),
  valid_until timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON offers (request_id, business_id, seq);
CREATE UNIQUE INDEX ON offers (request_id, business_id) WHERE status = 'sent';
CREATE UNIQUE INDEX ON offers (request_id) WHERE status = 'accepted';
CREATE INDEX ON offers (business_id);
CREATE INDEX ON offers (branch_id);
CREATE INDEX ON offers (product_id) WHERE product_id IS NOT NULL;

-- Keyed by the text's digest, so that an edited text or another model gets a new vector.
CREATE TABLE embeddings (
  model text,
  text_digest text,
  -- Little-endian 32-bit floats, scaled to length 1.
  vector bytea NOT NULL,
  -- Set for a request's own text, whose vector goes when the request does.
  request_id uuid REFERENCES requests ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (model, text_digest)
);
-- Floats don't compress, and trying is slow.
ALTER TABLE embeddings ALTER vector SET STORAGE EXTERNAL;
CREATE INDEX ON embeddings (created_at);
CREATE INDEX ON embeddings (request_id) WHERE request_id IS NOT NULL;

-- When each owner was last emailed about new requests.
CREATE TABLE demand_emails (
  owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  sent_at timestamptz NOT NULL DEFAULT now()
);
