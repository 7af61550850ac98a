import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { claimDatabase } from './claim';
import { migrate } from './migrations';
import type { Storage } from './repository';
import { sqliteRepository } from './sqliteRepository';

const FILE_NAME = 'diary.db';

// Opened once and held: a second connection can break the first on Android.
let connection: SQLiteDatabase | undefined;

export const sqliteStorage: Storage = {
  async open() {
    await claimDatabase();
    connection ??= await openDatabaseAsync(FILE_NAME);
    // Deleted text is overwritten. The default rollback journal, unlike a write-ahead log, keeps
    // no copy of it once a write has finished.
    await connection.execAsync('PRAGMA secure_delete = ON');
    await migrate(connection);
    return sqliteRepository(connection);
  },

  async destroy() {
    await connection?.closeAsync();
    connection = undefined;
    await deleteDatabaseAsync(FILE_NAME);
  },
};
