import path from 'node:path';
import { runProgram, SetupError } from '@askaround/backend/src/core/program.js';
import { bulkLoad } from './catalogue/bulkLoad.js';
import { loadFile } from './catalogue/loadFile.js';
import { readDevSettings } from './settings.js';

await runProgram(async (env) => {
  const names = process.argv.slice(2);
  if (names.length !== 1) throw new SetupError('Usage: npm run dev:load -- FILE');
  // npm runs scripts from the project's root, and keeps where it was called from in INIT_CWD.
  const file = path.resolve(env.INIT_CWD ?? '.', names[0]);
  const { DATABASE_URL, CURRENCY: currency } = readDevSettings(env);
  await bulkLoad(DATABASE_URL, (db, listeners) => loadFile(db, file, { currency, ...listeners }));
});
