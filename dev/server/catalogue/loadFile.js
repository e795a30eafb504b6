import { open } from 'node:fs/promises';
import { SetupError } from '@askaround/backend/src/core/program.js';
import { inLanguage } from '@askaround/common/schemas/problems';
import { lineSchema } from './lineSchema.js';
import { loadCatalogue } from './loadCatalogue.js';

const UNIQUE_VIOLATION = '23505';
const UUID = /[0-9a-f-]{36}/;

const utf8 = new TextDecoder('utf-8', { fatal: true });

const createLineError = (lineNumber, cause) =>
  new SetupError(`Line ${lineNumber}: ${cause} Nothing was loaded.`);

function parseLine(bytes, lineNumber) {
  let value;
  try {
    const line = utf8.decode(bytes).trim();
    if (!line) return null;
    value = JSON.parse(line);
  } catch (error) {
    throw createLineError(
      lineNumber,
      `this is not one business as JSON in UTF-8 (${error.message}).`,
    );
  }
  const { data, error } = lineSchema.safeParse(value, inLanguage('en'));
  if (data) return data;
  const [{ path, message }] = error.issues;
  throw createLineError(lineNumber, `${path.join('.') || 'business'}: ${message}`);
}

function assertOwnBranches(business, lineNumber) {
  const own = new Set(business.branches.map((branch) => branch.id));
  for (const [index, { branchIds, soldOutBranchIds }] of business.products.entries()) {
    const foreign = [branchIds, soldOutBranchIds].flat().find((id) => id && !own.has(id));
    if (!foreign) continue;
    throw createLineError(
      lineNumber,
      `products.${index}: ${foreign} is not a branch of this business.`,
    );
  }
}

function registerIds(lineNumbersById, business, lineNumber) {
  const { branches, products } = business;
  for (const [table, rows] of Object.entries({ businesses: [business], branches, products })) {
    for (const { id } of rows) {
      const first = lineNumbersById[table].get(id);
      if (first)
        throw createLineError(lineNumber, `the id ${id} was already used on line ${first}.`);
      lineNumbersById[table].set(id, lineNumber);
    }
  }
}

/** Streams a catalogue file into the database, or names its first bad line and loads nothing. */
export async function loadFile(db, path, options) {
  let lineNumbersById;
  async function* read() {
    lineNumbersById = { businesses: new Map(), branches: new Map(), products: new Map() };
    let lineNumber = 0;
    // Split as bytes and decoded line by line, so that bad text is named with its line.
    for await (const line of (await open(path)).readLines({ encoding: 'latin1' })) {
      const business = parseLine(Buffer.from(line, 'latin1'), ++lineNumber);
      if (!business) continue;
      assertOwnBranches(business, lineNumber);
      registerIds(lineNumbersById, business, lineNumber);
      yield business;
    }
  }

  try {
    // A transaction that is tried again reads the file again.
    return await loadCatalogue(db, { [Symbol.asyncIterator]: read }, options);
  } catch (error) {
    const [id] = (error.code === UNIQUE_VIOLATION && UUID.exec(error.detail)) || [];
    const lineNumber = lineNumbersById?.[error.table]?.get(id);
    throw lineNumber
      ? createLineError(lineNumber, `the id ${id} is already in the database.`)
      : error;
  }
}
