/** Sets the given columns of one row, leaving alone those that are undefined. */
export async function updateRow(db, table, id, columns) {
  const given = Object.entries(columns).filter(([, value]) => value !== undefined);
  if (given.length === 0) return;
  const assignments = given.map(([name], index) => `${name} = $${index + 2}`);
  await db.rows(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = $1`, [
    id,
    ...given.map(([, value]) => value),
  ]);
}

// Dropping punctuation also drops LIKE's wildcards.
const folded = (sql) =>
  `lower(regexp_replace(normalize(${sql}, NFKD), '[\\u0300-\\u036f’[:punct:]]', '', 'g'))`;

/** SQL for narrowing one business's list: `text` holds every typed word, even in part. */
export const holdsWords = (text, typed) => `(${typed} = '' OR ${folded(text)} LIKE ALL (ARRAY(
  SELECT '%' || word || '%' FROM regexp_split_to_table(${folded(typed)}, '\\s+') AS word)))`;
