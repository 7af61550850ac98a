import { OpenError } from './repository';

/** No one else can have the file, and checking it before each query is slow in a browser. */
export const LOCKING_MODE = 'EXCLUSIVE';

/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 1500;

let isClaimed = false;

/**
 * Only one tab can hold the database, and SQLite's worker never recovers from a refused open. A
 * lock finds out first, which leaves a retry possible.
 */
export function claimDatabase(): Promise<void> {
  if (isClaimed) return Promise.resolve();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('diary', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        isClaimed = true;
        resolve();
        // Never settles, so the lock lasts as long as the page.
        return new Promise(() => {});
      })
      .catch(() => reject(new OpenError('openElsewhere')));
  });
}
