-- A business's couriers. An invitation goes to an address, which may have no account yet.
CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  email text NOT NULL,
  -- Null until the invitation is accepted.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  UNIQUE (email, business_id)
);
CREATE INDEX ON members (business_id, seq);
CREATE INDEX ON members (user_id);

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  buyer_id uuid REFERENCES users ON DELETE SET NULL,
  business_id uuid REFERENCES businesses ON DELETE SET NULL,
  offer_id uuid UNIQUE REFERENCES offers ON DELETE SET NULL,
  product_id uuid REFERENCES products ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'placed'
    CHECK (status IN ('placed', 'in_transit', 'delivered', 'cancelled')),
  is_open boolean GENERATED ALWAYS AS (status IN ('placed', 'in_transit')) STORED,
  -- Whether the quantity came out of tracked stock, and so goes back on cancelling.
  took_stock boolean NOT NULL,
  -- What was agreed, copied so that later edits to the product, branch or request change nothing.
  category text NOT NULL,
  title text NOT NULL,
  photo text,
  quantity integer NOT NULL CHECK (quantity > 0),
  unit_price bigint NOT NULL CHECK (unit_price >= 0),
  currency text NOT NULL,
  loan jsonb,
  -- The seller's words, erased with the seller's account.
  branch jsonb,
  offer_note text NOT NULL DEFAULT '',
  -- The buyer's words, erased with the buyer's account.
  request_text text NOT NULL DEFAULT '',
  extras jsonb,
  note text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (NOT is_open OR (buyer_id IS NOT NULL AND business_id IS NOT NULL))
);
CREATE INDEX ON orders (buyer_id, seq);
CREATE INDEX ON orders (business_id, seq);
CREATE INDEX ON orders (business_id, status, seq);
CREATE INDEX ON orders (product_id);

-- The legs of an order: the first starts with the owner, and the last ends with the buyer.
CREATE TABLE handoffs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  seq smallint NOT NULL,
  from_user_id uuid REFERENCES users ON DELETE SET NULL,
  to_user_id uuid REFERENCES users ON DELETE SET NULL,
  token_digest text,
  expires_at timestamptz,
  confirmed_at timestamptz,
  UNIQUE (order_id, seq)
);
CREATE INDEX ON handoffs (from_user_id);
CREATE INDEX ON handoffs (to_user_id);
