-- The business sees the buyer's name only after the buyer has sent a message or placed an order.
ALTER TABLE conversations ADD buyer_has_written boolean NOT NULL DEFAULT false;
UPDATE conversations SET buyer_has_written = true
WHERE EXISTS (
  SELECT FROM messages WHERE conversation_id = conversations.id AND sender_id = buyer_id
);

ALTER TABLE conversations ADD hidden_by_staff boolean NOT NULL DEFAULT false;

-- `{id, title}` of the product that the message is about, as it was when the message was sent.
ALTER TABLE messages ADD product jsonb;

-- `id` lets the blocker address a block without learning the blocked user's id. `display_name` is
-- the name that the blocker saw: the business's or the buyer's, or empty if it was withheld.
ALTER TABLE blocks
  ADD id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  ADD seq bigint GENERATED ALWAYS AS IDENTITY,
  ADD display_name text NOT NULL DEFAULT '',
  ADD created_at timestamptz;
-- Set separately, so that existing blocks keep an unknown time.
ALTER TABLE blocks ALTER created_at SET DEFAULT now();

UPDATE blocks SET display_name = coalesce(
  (SELECT businesses.name
   FROM conversations JOIN businesses ON businesses.id = business_id
   WHERE buyer_id = blocker_id AND conversations.owner_id = blocked_id
   ORDER BY activity DESC NULLS LAST LIMIT 1),
  (SELECT users.name
   FROM conversations JOIN users ON users.id = buyer_id
   WHERE buyer_id = blocked_id AND owner_id = blocker_id LIMIT 1),
  ''
);
