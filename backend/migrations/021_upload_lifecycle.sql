ALTER TABLE uploads
  -- Stored size of every variant together. Uploads from before this column count as 0.
  ADD COLUMN byte_count int NOT NULL DEFAULT 0,
  -- False while the upload is a draft that nothing has referenced yet.
  ADD COLUMN was_attached boolean NOT NULL DEFAULT false,
  -- When the cleanup job first found no reference. It checks again before it deletes.
  ADD COLUMN unused_since timestamptz;

DROP INDEX uploads_owner_id_idx;
CREATE INDEX ON uploads (owner_id, created_at);

-- For media/references.js. messages.photo_url already has an index.
CREATE INDEX ON products USING gin (photos) WITH (fastupdate = off) WHERE photos <> '{}';
CREATE INDEX ON requests USING gin (photos) WITH (fastupdate = off) WHERE photos <> '{}';
CREATE INDEX ON verification_applications USING gin (doc_urls) WITH (fastupdate = off);
CREATE INDEX ON businesses (logo_url) WHERE logo_url IS NOT NULL;
CREATE INDEX ON orders (photo) WHERE photo IS NOT NULL;

-- No form stays open for a day, so an older listing picture is either in use or was removed.
UPDATE uploads SET was_attached = true WHERE created_at < now() - interval '1 day';
UPDATE uploads SET was_attached = true
FROM (SELECT unnest(photos) AS url FROM products UNION SELECT logo_url FROM businesses) AS used
WHERE NOT was_attached AND used.url = '/media/' || id;
