-- Both stay null on orders that were cancelled before these columns existed.
ALTER TABLE orders
  ADD cancelled_by text CHECK (cancelled_by IN ('buyer', 'owner')),
  ADD cancelled_at timestamptz;
CREATE INDEX ON orders (buyer_id) WHERE is_open;

-- When the owner takes an order back, its confirmed legs are voided and a new route starts at
-- seq 1. Voided legs remain as the record of who received the order.
ALTER TABLE handoffs
  ADD voided_at timestamptz,
  DROP CONSTRAINT handoffs_order_id_seq_key;
CREATE UNIQUE INDEX ON handoffs (order_id, seq) WHERE voided_at IS NULL;
CREATE INDEX ON handoffs (order_id);

-- True while stock is 0 because an order took the last unit, and not because the owner set it.
ALTER TABLE products ADD depleted_by_order boolean NOT NULL DEFAULT false;

-- The cause of an existing stock of 0 is unknown, so open orders keep restocking when cancelled.
UPDATE products SET depleted_by_order = true
WHERE stock = 0 AND id IN (SELECT product_id FROM orders WHERE is_open AND took_stock);

CREATE FUNCTION clear_depleted_by_order() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.depleted_by_order := false;
  RETURN NEW;
END $$;

CREATE TRIGGER clear_depleted_by_order BEFORE UPDATE OF stock ON products
FOR EACH ROW WHEN (OLD.depleted_by_order) EXECUTE FUNCTION clear_depleted_by_order();
