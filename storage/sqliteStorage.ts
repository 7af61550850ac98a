import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { claimDatabase, LOCKING_MODE } from './claim';
import { migrate } from './migrations';
import type { Storage } from './repository';
import { sqliteRepository } from './sqliteRepository';

const FILE_NAME = 'diary.db';

// Deleted text is overwritten, and a truncated journal, unlike a write-ahead log, keeps no copy of
// it once a write has finished.
const SETTINGS = `PRAGMA secure_delete = ON; PRAGMA locking_mode = ${LOCKING_MODE}; PRAGMA journal_mode = TRUNCATE`;

// Opened once and held: a second connection can break the first on Android.
let connection: SQLiteDatabase | undefined;

export const sqliteStorage: Storage = {
  async open() {
    await claimDatabase();
    connection ??= await openDatabaseAsync(FILE_NAME);
    await connection.execAsync(SETTINGS);
    await migrate(connection);
    return sqliteRepository(connection);
  },

  async destroy() {
    await connection?.closeAsync();
    connection = undefined;
    await deleteDatabaseAsync(FILE_NAME);
  },
};
