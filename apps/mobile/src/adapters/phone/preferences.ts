import { openDatabaseSync } from 'expo-sqlite';
import type { KeyValueStore } from '../../services/storage';

/**
 * expo-sqlite's own key-value store runs without secure_delete, so a removed value, such as the
 * student's address, would stay readable in its file.
 */
export function createPhonePreferences(): KeyValueStore {
  const connection = openDatabaseSync('preferences.db');
  connection.execSync(`
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS preferences (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
  `);
  return {
    getItem(key) {
      const sql = 'SELECT value FROM preferences WHERE key = ?';
      return connection.getAllSync<{ value: string }>(sql, [key])[0]?.value ?? null;
    },
    setItem: (key, value) =>
      connection.runSync('REPLACE INTO preferences VALUES (?, ?)', [key, value]),
    removeItem: (key) => connection.runSync('DELETE FROM preferences WHERE key = ?', [key]),
    getKeys: () =>
      connection
        .getAllSync<{ key: string }>('SELECT key FROM preferences', [])
        .map(({ key }) => key),
  };
}
