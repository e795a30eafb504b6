import { config } from 'dotenv';

const CLOSE_WITHIN_MS = 20_000;

/** A fault that whoever runs the program can mend, shown as one line with no stack. */
export class SetupError extends Error {}

/** The environment, filled in from the project's `.env`. */
export function readEnvironment() {
  config({ path: new URL('../../../.env', import.meta.url), quiet: true });
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value.trim()));
}

export async function runProgram(main) {
  try {
    await main(readEnvironment());
  } catch (error) {
    console.error(error instanceof SetupError || error.syscall ? error.message : error);
    process.exit(1);
  }
}

/** Lets calls and jobs under way finish before the process ends. */
export function closeOnSignal(app) {
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), CLOSE_WITHIN_MS);
      closing ??= app.close().then(() => process.exit(0));
    });
  }
}
