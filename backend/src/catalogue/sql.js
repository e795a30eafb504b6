const listDefinedColumns = (columns) =>
  Object.entries(columns).filter(([, value]) => value !== undefined);

/** Inserts one row and returns its id. Undefined columns take their defaults. */
export async function insertRow(db, table, columns) {
  const entries = listDefinedColumns(columns);
  const names = entries.map(([name]) => name);
  const placeholders = entries.map((_, index) => `$${index + 1}`);
  const { id } = await db.row(
    `INSERT INTO ${table} (${names.join(', ')}) VALUES (${placeholders.join(', ')}) RETURNING id`,
    entries.map(([, value]) => value),
  );
  return id;
}

/** Sets the given columns of one row, leaving alone those that are undefined. */
export async function updateRow(db, table, id, columns) {
  const entries = listDefinedColumns(columns);
  if (entries.length === 0) return;
  const assignments = entries.map(([name], index) => `${name} = $${index + 2}`);
  await db.rows(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = $1`, [
    id,
    ...entries.map(([, value]) => value),
  ]);
}

// Dropping punctuation also drops LIKE's wildcards.
const foldText = (sql) =>
  `lower(regexp_replace(normalize(${sql}, NFKD), '[\\u0300-\\u036f’[:punct:]]', '', 'g'))`;

/** SQL for filtering one business's list: `text` contains every word of `query`, even in part. */
export const containsWords = (text, query) => `(${query} = '' OR ${foldText(text)} LIKE ALL (ARRAY(
  SELECT '%' || word || '%' FROM regexp_split_to_table(${foldText(query)}, '\\s+') AS word)))`;
