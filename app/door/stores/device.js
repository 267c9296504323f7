import { openDatabaseAsync } from 'expo-sqlite';
import { openSqliteStore } from './sqliteStore.js';

export const store = openSqliteStore(openDatabaseAsync);

/** A phone runs one copy of the app. */
export const tabs = {
  oneAtATime: (name, work) => work(),
  tell() {},
  listen: () => () => {},
};

/** A phone's files stay until the app is removed. */
export function askToPersist() {}
