/**
 * Every column that holds upload URLs. The cleanup job deletes an upload that none of these holds,
 * so a new such column must be listed here, and indexed. A listing picture stays public for as long
 * as an `isPublic` column holds it.
 */
export const UPLOAD_REFERENCES = [
  { table: 'products', column: 'photos', isArray: true, isPublic: true },
  { table: 'businesses', column: 'logo_url', isPublic: true },
  { table: 'orders', column: 'photo', isPublic: true },
  { table: 'requests', column: 'photos', isArray: true },
  { table: 'messages', column: 'photo_url' },
  { table: 'verification_applications', column: 'doc_urls', isArray: true },
  { table: 'reports', column: 'photo_urls', isArray: true },
];

export const UPLOAD_URL = `'/media/' || uploads.id`;

function buildCondition({ table, column, isArray }) {
  if (!isArray) return `EXISTS (SELECT FROM ${table} WHERE ${column} = ${UPLOAD_URL})`;
  // With EXISTS, the planner expects an early match and scans the table instead of the index.
  return `(SELECT count(*) > 0 FROM ${table}
           WHERE ${column} <> '{}' AND ${column} @> ARRAY[${UPLOAD_URL}])`;
}

const joinConditions = (references) => `(${references.map(buildCondition).join(' OR ')})`;

/** SQL conditions over a row of `uploads`. */
export const IS_REFERENCED = joinConditions(UPLOAD_REFERENCES);
export const IS_PUBLICLY_REFERENCED = joinConditions(
  UPLOAD_REFERENCES.filter(({ isPublic }) => isPublic),
);
