import initSqlJs from 'sql.js';

import { migrate } from '@/storage/migrations';
import { sqliteRepository } from '@/storage/sqliteRepository';

/** The part of expo-sqlite's database that the app uses, on real SQLite through sql.js. */
export async function sqlJsDatabase() {
  const raw = new (await initSqlJs()).Database();
  const queries = [];

  async function getAllAsync(sql, values = []) {
    queries.push({ sql, values });
    const statement = raw.prepare(sql, values);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    raw,
    queries,
    getAllAsync,
    runAsync: getAllAsync,
    getFirstAsync: async (sql) => (await getAllAsync(sql))[0] ?? null,
    execAsync: async (sql) => void raw.exec(sql),
    closeAsync: async () => raw.close(),
    async withTransactionAsync(work) {
      raw.exec('BEGIN');
      try {
        await work();
        raw.exec('COMMIT');
      } catch (error) {
        raw.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

export async function sqlJsRepository() {
  const database = await sqlJsDatabase();
  await migrate(database);
  return sqliteRepository(database);
}
