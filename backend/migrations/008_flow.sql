CREATE TABLE saved_products (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  product_id uuid REFERENCES products ON DELETE CASCADE,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (product_id, user_id)
);
CREATE INDEX ON saved_products (user_id, seq);
