-- A grid of cells that are at least 500 m on each side. Each function returns a cell's centre.
CREATE FUNCTION get_cell_latitude(lat float8) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN round(lat::numeric / 0.0045) * 0.0045;

-- A row has a whole number of cells, so none is cut at the date line. A pole's row has one cell.
CREATE FUNCTION get_cell_longitude(lat float8, lng float8) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT (round(lng * cell_count / 360)::numeric * 360 / cell_count + 540) % 360 - 180
  FROM CAST(greatest(1, floor(80000 * cosd(abs(get_cell_latitude(lat)) + 0.00225))) AS integer)
    AS cell_count
);

ALTER TABLE requests
  -- The buyer's position, to three decimals. Only the buyer's own replies may depend on it.
  -- lat and lng become the centre of its cell, and determine everything that a business sees.
  ADD buyer_lat double precision,
  ADD buyer_lng double precision,
  -- The business that the buyer asked for an offer, and the product that they asked about.
  ADD directed_business_id uuid REFERENCES businesses ON DELETE SET NULL,
  ADD directed_product_id uuid REFERENCES products ON DELETE SET NULL,
  -- Set while the request is matched and its order is cancelled, which allows reopening it.
  ADD order_cancelled_by text CHECK (order_cancelled_by IN ('buyer', 'owner', 'unknown')),
  ADD removed_by_staff boolean NOT NULL DEFAULT false;

UPDATE requests
SET buyer_lat = lat, buyer_lng = lng,
    lat = get_cell_latitude(lat), lng = get_cell_longitude(lat, lng),
    order_cancelled_by = (
      SELECT 'unknown' FROM offers JOIN orders ON offer_id = offers.id
      WHERE offers.request_id = requests.id AND orders.status = 'cancelled');

ALTER TABLE requests ALTER buyer_lat SET NOT NULL, ALTER buyer_lng SET NOT NULL;
CREATE INDEX ON requests (directed_business_id) WHERE directed_business_id IS NOT NULL;
CREATE INDEX ON requests (directed_product_id) WHERE directed_product_id IS NOT NULL;

-- Set when an offer ended as a side effect of another change.
ALTER TABLE offers ADD end_reason text CHECK (
  end_reason IN ('product_unavailable', 'branch_closed', 'business_unavailable', 'order_cancelled'));
DROP INDEX offers_business_id_idx;
CREATE INDEX ON offers (business_id, seq);

UPDATE offers SET status = 'withdrawn', end_reason = 'order_cancelled'
FROM orders WHERE offer_id = offers.id AND orders.status = 'cancelled';

-- Products, branches and businesses are written by several domains that can't import this one, so
-- the effects of those writes on offers and match scores are triggers.

-- Withdraws the live offers among offer_ids. Accepting locks an offer before its product, the
-- reverse of these triggers, so a locked offer is skipped: accepting checks availability itself.
CREATE FUNCTION withdraw_offers(offer_ids uuid[], reason text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  withdrawn_ids uuid[];
BEGIN
  IF cardinality(offer_ids) = 0 THEN RETURN; END IF;
  WITH withdrawn AS (
    UPDATE offers SET status = 'withdrawn', end_reason = reason WHERE id IN (
      SELECT id FROM offers WHERE id = ANY (offer_ids) AND status = 'sent' AND valid_until > now()
      FOR NO KEY UPDATE SKIP LOCKED)
    RETURNING id
  )
  SELECT array_agg(id) INTO withdrawn_ids FROM withdrawn;
  IF withdrawn_ids IS NOT NULL THEN
    PERFORM graphile_worker.add_job('emit_offer_changes', json_build_object('offerIds', withdrawn_ids));
  END IF;
END $$;

SELECT withdraw_offers(ARRAY(
  SELECT offers.id FROM offers JOIN products ON products.id = product_id WHERE stock = 0 OR NOT active
), 'product_unavailable');

CREATE FUNCTION withdraw_changed_product_offers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM withdraw_offers(ARRAY(
    SELECT offers.id FROM offers JOIN branches ON branches.id = branch_id
    WHERE product_id = NEW.id AND status = 'sent'
      AND (NEW.stock = 0 OR NOT NEW.active OR NEW.hidden_by_staff
           OR NOT is_available_at(NEW.sold_at, NEW.sold_out_at, slot))
  ), 'product_unavailable');
  RETURN NULL;
END $$;

CREATE TRIGGER withdraw_offers_on_update AFTER UPDATE ON products FOR EACH ROW
WHEN (NEW.stock = 0 OR NOT NEW.active OR NEW.hidden_by_staff
      OR (NEW.sold_at, NEW.sold_out_at) IS DISTINCT FROM (OLD.sold_at, OLD.sold_out_at))
EXECUTE FUNCTION withdraw_changed_product_offers();

-- The join skips a product that is deleted with its business, whose offers are deleted too.
CREATE FUNCTION withdraw_deleted_product_offers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM withdraw_offers(ARRAY(
    SELECT offers.id FROM offers JOIN businesses ON businesses.id = business_id
    WHERE product_id = OLD.id AND status = 'sent'
  ), 'product_unavailable');
  RETURN OLD;
END $$;

CREATE TRIGGER withdraw_offers_on_delete BEFORE DELETE ON products FOR EACH ROW
EXECUTE FUNCTION withdraw_deleted_product_offers();

CREATE FUNCTION withdraw_branch_offers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM withdraw_offers(
    ARRAY(SELECT id FROM offers WHERE branch_id = NEW.id AND status = 'sent'), 'branch_closed');
  RETURN NULL;
END $$;

CREATE TRIGGER withdraw_offers_on_closure AFTER UPDATE OF closed_until ON branches FOR EACH ROW
WHEN (is_temporarily_closed(NEW.closed_until, NEW.time_zone, now()))
EXECUTE FUNCTION withdraw_branch_offers();

CREATE FUNCTION withdraw_business_offers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM withdraw_offers(
    ARRAY(SELECT id FROM offers WHERE business_id = NEW.id AND status = 'sent'),
    'business_unavailable');
  RETURN NULL;
END $$;

CREATE TRIGGER withdraw_offers_on_hiding AFTER UPDATE OF hidden_by_staff ON businesses FOR EACH ROW
WHEN (NEW.hidden_by_staff) EXECUTE FUNCTION withdraw_business_offers();

-- Queues a job for each business that an open request may reach. A named queue runs one job at a
-- time, so rescoring never occupies more than one worker.
CREATE FUNCTION queue_rescoring(business_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF NOT EXISTS (SELECT FROM requests WHERE status = 'open') THEN RETURN; END IF;
  PERFORM graphile_worker.add_job('rescore_business', json_build_object('businessId', business_id),
                                  job_key => 'rescore ' || business_id, priority => 10,
                                  queue_name => 'rescoring')
  FROM (
    SELECT business_id, min(lat) AS min_lat, max(lat) AS max_lat,
           min(lng) AS min_lng, max(lng) AS max_lng
    FROM branches WHERE business_id = ANY (business_ids) GROUP BY business_id
  ) AS bounds
  WHERE EXISTS (
    SELECT FROM requests WHERE status = 'open'
      AND north >= min_lat AND south <= max_lat AND east >= min_lng AND west <= max_lng);
END $$;

CREATE FUNCTION rescore_after_insert() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM queue_rescoring(ARRAY(SELECT DISTINCT business_id FROM inserted));
  RETURN NULL;
END $$;

CREATE FUNCTION rescore_after_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'businesses' THEN
    PERFORM queue_rescoring(ARRAY[NEW.id]);
  ELSE
    PERFORM queue_rescoring(ARRAY[NEW.business_id]);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER rescore_after_insert AFTER INSERT ON products REFERENCING NEW TABLE AS inserted
EXECUTE FUNCTION rescore_after_insert();

CREATE TRIGGER rescore_after_insert AFTER INSERT ON branches REFERENCING NEW TABLE AS inserted
EXECUTE FUNCTION rescore_after_insert();

CREATE TRIGGER rescore_after_update AFTER UPDATE ON products FOR EACH ROW
WHEN ((NEW.title, NEW.description, NEW.category) <> (OLD.title, OLD.description, OLD.category)
      OR NEW.active AND NOT OLD.active
      OR OLD.stock = 0 AND NEW.stock IS DISTINCT FROM 0)
EXECUTE FUNCTION rescore_after_update();

CREATE TRIGGER rescore_after_update AFTER UPDATE ON branches FOR EACH ROW
WHEN ((NEW.lat, NEW.lng, NEW.closed_until) IS DISTINCT FROM (OLD.lat, OLD.lng, OLD.closed_until))
EXECUTE FUNCTION rescore_after_update();

CREATE TRIGGER rescore_after_update AFTER UPDATE ON businesses FOR EACH ROW
WHEN ((NEW.name, NEW.description, NEW.categories, NEW.verification, NEW.hidden_by_staff)
   <> (OLD.name, OLD.description, OLD.categories, OLD.verification, OLD.hidden_by_staff))
EXECUTE FUNCTION rescore_after_update();
