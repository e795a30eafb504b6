-- Set while the request is matched and its order is cancelled, which allows reopening it.
ALTER TABLE requests ADD order_cancelled_by text CHECK (order_cancelled_by IN ('buyer', 'owner'));
