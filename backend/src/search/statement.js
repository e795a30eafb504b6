import { join } from 'sql-template-tag';
import { prepared } from '../core/database.js';

/** Joins `conditions` with AND, skipping the falsy ones. */
export const joinConditions = (conditions) => join(conditions.filter(Boolean), '\n AND ', '(', ')');

/** Runs a `sql` template as a prepared statement, and returns its rows. */
export const runStatement = (db, { text, values }) => db.rows(prepared(text), values);
