import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 5;

/** Resolves when `condition` returns a truthy value. */
export async function waitUntil(condition: () => unknown) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`Condition was false for ${TIMEOUT_MS} ms: ${condition}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
