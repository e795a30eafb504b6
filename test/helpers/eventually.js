import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats a check until it stops throwing, for work that happens in the background. */
export async function eventually(check, withinMs = 30_000) {
  const deadline = Date.now() + withinMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
