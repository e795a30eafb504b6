import { email as emailSchema } from '@askaround/common/schemas/fields';
import { setReviewer } from './src/accounts/users.js';
import { openDatabase } from './src/core/database.js';
import { migrate } from './src/core/migrate.js';
import { runProgram, SetupError } from './src/core/program.js';
import { readDatabaseUrl } from './src/core/settings.js';

await runProgram(async (env) => {
  const [action, address] = process.argv.slice(2);
  const { data: email } = emailSchema.safeParse(address);
  if (!['add', 'remove'].includes(action) || !email) {
    throw new SetupError('Usage: npm run staff -- add|remove EMAIL');
  }
  const url = readDatabaseUrl(env);
  await migrate(url);
  const db = openDatabase(url);
  const found = await setReviewer(db, email, action === 'add').finally(db.close);
  if (!found) throw new SetupError(`No account uses ${email}. They need to sign in once first.`);
  console.log(`${email} is ${action === 'add' ? 'now' : 'no longer'} a reviewer.`);
});
