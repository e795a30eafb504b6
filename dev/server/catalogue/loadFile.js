import { open } from 'node:fs/promises';
import { SetupError } from '@askaround/backend/src/core/program.js';
import { inLanguage } from '@askaround/common/schemas/problems';
import { lineSchema } from './lineSchema.js';
import { loadCatalogue } from './loadCatalogue.js';

const UNIQUE_VIOLATION = '23505';
const UUID = /[0-9a-f-]{36}/;

const utf8 = new TextDecoder('utf-8', { fatal: true });

const badLine = (number, cause) => new SetupError(`Line ${number}: ${cause} Nothing was loaded.`);

function parseLine(bytes, number) {
  let value;
  try {
    const line = utf8.decode(bytes).trim();
    if (!line) return null;
    value = JSON.parse(line);
  } catch (error) {
    throw badLine(number, `this is not one business as JSON in UTF-8 (${error.message}).`);
  }
  const { data, error } = lineSchema.safeParse(value, inLanguage('en'));
  if (data) return data;
  const [{ path, message }] = error.issues;
  throw badLine(number, `${path.join('.') || 'business'}: ${message}`);
}

function requireOwnBranches(business, number) {
  const own = new Set(business.branches.map((branch) => branch.id));
  for (const [index, { branchIds }] of business.products.entries()) {
    const foreign = branchIds?.find((id) => !own.has(id));
    if (!foreign) continue;
    throw badLine(number, `products.${index}: ${foreign} is not a branch of this business.`);
  }
}

function claimIds(lineOf, business, number) {
  const { branches, products } = business;
  for (const [table, rows] of Object.entries({ businesses: [business], branches, products })) {
    for (const { id } of rows) {
      const first = lineOf[table].get(id);
      if (first) throw badLine(number, `the id ${id} was already used on line ${first}.`);
      lineOf[table].set(id, number);
    }
  }
}

/** Streams a catalogue file into the database, or names its first bad line and loads nothing. */
export async function loadFile(db, path, options) {
  let lineOf;
  async function* read() {
    lineOf = { businesses: new Map(), branches: new Map(), products: new Map() };
    let number = 0;
    // Split as bytes and decoded line by line, so that bad text is named with its line.
    for await (const line of (await open(path)).readLines({ encoding: 'latin1' })) {
      const business = parseLine(Buffer.from(line, 'latin1'), ++number);
      if (!business) continue;
      requireOwnBranches(business, number);
      claimIds(lineOf, business, number);
      yield business;
    }
  }

  try {
    // A transaction that is tried again reads the file again.
    return await loadCatalogue(db, { [Symbol.asyncIterator]: read }, options);
  } catch (error) {
    const [id] = (error.code === UNIQUE_VIOLATION && UUID.exec(error.detail)) || [];
    const number = lineOf?.[error.table]?.get(id);
    throw number ? badLine(number, `the id ${id} is already in the database.`) : error;
  }
}
