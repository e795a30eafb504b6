import { connect } from '@askaround/backend/src/core/migrate.js';

const NO_SUCH_DATABASE = '3D000';

/** The address of another database on the same server. */
export const siblingUrl = (url, name) => Object.assign(new URL(url), { pathname: `/${name}` }).href;

async function administer(url, statementFor) {
  const client = await connect(siblingUrl(url, 'postgres'));
  const name = client.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
  await client.query(statementFor(name)).finally(() => client.end());
}

export const createDatabase = (url) =>
  administer(url, (name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);

export const dropDatabase = (url) =>
  administer(url, (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);

export async function createDatabaseIfMissing(url) {
  try {
    await (await connect(url)).end();
  } catch (error) {
    if (error.cause?.code !== NO_SUCH_DATABASE) throw error;
    await createDatabase(url);
  }
}
