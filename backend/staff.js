import { email, numeric, text } from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { setReviewer } from './src/accounts/users.js';
import { openDatabase } from './src/core/database.js';
import { migrate } from './src/core/migrate.js';
import { runProgram, SetupError } from './src/core/program.js';
import { readDatabaseUrl } from './src/core/settings.js';
import { grantCredits, listLines } from './src/credits/ledger.js';

const MAX_GRANT_CREDITS = 100_000;
const MAX_NOTE_CHARS = 200;

const USAGE = `Usage: npm run staff -- add|remove EMAIL
       npm run staff -- ledger EMAIL
       npm run staff -- grant EMAIL CREDITS "NOTE"
CREDITS is 1 to ${MAX_GRANT_CREDITS}. NOTE is shown in the user's wallet, and has at most ${MAX_NOTE_CHARS} characters.`;

async function changeReviewer(db, user, isReviewer) {
  await setReviewer(db, user.email, isReviewer);
  console.log(`${user.email} is ${isReviewer ? 'now' : 'no longer'} a reviewer.`);
}

function formatLine({ createdAt, amount, kind, reason, refId, title, businessName, note }) {
  const signedAmount = amount.toLocaleString('en', { signDisplay: 'always' });
  // Quoted as JSON, so that control characters in a user's text never reach the terminal.
  const details = [title ?? refId, businessName, note]
    .filter(Boolean)
    .map((each) => JSON.stringify(each));
  return [createdAt.toISOString(), signedAmount.padStart(8), reason ?? kind, ...details].join('  ');
}

async function printLedger(db, user) {
  console.log(`${user.email} has ${user.creditBalance} credits.`);
  let cursor;
  do {
    const page = await listLines(db, user.id, { limit: 1000, cursor });
    for (const line of page.items) console.log(formatLine(line));
    cursor = page.nextCursor;
  } while (cursor);
}

async function grantToUser(db, user, credits, note) {
  const { balance } = await grantCredits(db, user.id, credits, note);
  console.log(`Granted ${credits} credits. ${user.email} now has ${balance}.`);
}

// `args` are the schemas of the arguments after EMAIL.
const COMMANDS = new Map([
  ['add', { args: [], run: (db, user) => changeReviewer(db, user, true) }],
  ['remove', { args: [], run: (db, user) => changeReviewer(db, user, false) }],
  ['ledger', { args: [], run: printLedger }],
  [
    'grant',
    {
      args: [numeric(z.int().min(1).max(MAX_GRANT_CREDITS)), text(1, MAX_NOTE_CHARS)],
      run: grantToUser,
    },
  ],
]);

await runProgram(async (env) => {
  const [commandName, ...rawArgs] = process.argv.slice(2);
  const command = COMMANDS.get(commandName);
  const parsedArgs = command && z.tuple([email, ...command.args]).safeParse(rawArgs).data;
  if (!parsedArgs) throw new SetupError(USAGE);
  const [address, ...args] = parsedArgs;

  const url = readDatabaseUrl(env);
  await migrate(url);
  const db = openDatabase(url);
  try {
    const user = await db.row('SELECT id, email, credit_balance FROM users WHERE email = $1', [
      address,
    ]);
    if (!user) throw new SetupError(`No account uses ${address}. They need to sign in once first.`);
    await command.run(db, user, ...args);
  } finally {
    await db.close();
  }
});
