import { openDatabaseAsync } from 'expo-sqlite';
import { openSqliteStore } from './sqliteStore.js';

export const store = openSqliteStore(openDatabaseAsync);

export { tabs } from './oneTab.js';

/** A phone's files stay until the app is removed. */
export function askToPersist() {}
