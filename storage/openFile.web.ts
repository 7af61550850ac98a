import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { OpenError } from './repository';

/** A browser has no shared memory for the write-ahead log, which works without it in this mode. */
export const LOCKING_MODE = 'EXCLUSIVE';

/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 1500;

let isClaimed = false;
let hasWorkerFailed = false;

/** Only one tab can hold the database. A lock tells that apart from a file that is damaged. */
const claimForThisTab = () =>
  new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('diary', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        isClaimed = true;
        resolve();
        // Never settles, so the lock lasts as long as the page.
        return new Promise(() => {});
      })
      .catch(() => reject(new OpenError('openElsewhere')));
  });

export async function openFile(name: string): Promise<SQLiteDatabase> {
  // SQLite's worker never recovers from a failed start, so a retry takes a new page.
  if (hasWorkerFailed) location.reload();
  if (!isClaimed) await claimForThisTab();
  return openDatabaseAsync(name).catch((error: unknown) => {
    hasWorkerFailed = true;
    throw error;
  });
}
