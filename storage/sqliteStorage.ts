import { deleteDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { migrate } from './migrations';
import { LOCKING_MODE, openFile } from './openFile';
import type { Storage } from './repository';
import { EMPTY_LOG, sqliteRepository } from './sqliteRepository';

const FILE_NAME = 'diary.db';

const SETTINGS = `
  PRAGMA secure_delete = ON;
  PRAGMA locking_mode = ${LOCKING_MODE};
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL`;

// Opened once and held: a second connection can break the first on Android.
let connection: SQLiteDatabase | undefined;

export const sqliteStorage: Storage = {
  async open() {
    connection ??= await openFile(FILE_NAME);
    await connection.execAsync(SETTINGS);
    await migrate(connection);
    // The app may have been closed between a write and emptying the log.
    await connection.execAsync(EMPTY_LOG).catch(() => {});
    return sqliteRepository(connection);
  },

  async destroy() {
    await connection?.closeAsync();
    connection = undefined;
    await deleteDatabaseAsync(FILE_NAME);
  },
};
