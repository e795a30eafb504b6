/**
 * Reduces each stored reply that contains one of `values` to its `id`. The idempotency keys stay,
 * so that a retry still counts once.
 */
export const redactStoredReplies = (db, values) =>
  db.rows(
    `UPDATE stored_replies SET reply = json_strip_nulls(json_build_object('id', reply -> 'id'))
     WHERE EXISTS (SELECT FROM unnest($1::text[]) AS value WHERE strpos(reply::text, value) > 0)`,
    [values.map((value) => JSON.stringify(value))],
  );
