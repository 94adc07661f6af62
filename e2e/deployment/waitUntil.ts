import {setTimeout} from 'node:timers/promises';

const CHECK_INTERVAL_MS = 20;

/** Returns false when `isSatisfied` is still false after `timeoutMs`. */
export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>, timeoutMs: number): Promise<boolean> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs) {
      return false;
    }
    await setTimeout(CHECK_INTERVAL_MS);
  }
  return true;
}
