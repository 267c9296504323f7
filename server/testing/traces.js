import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';

/** Every table's rows, so that a table added later is searched too. */
export async function dump({ db }) {
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    tables[name] = await db.selectFrom(name).selectAll().execute();
  }
  return tables;
}

const namesWith = (places, words) =>
  Object.keys(places).filter(name => {
    const text = JSON.stringify(places[name]).toLowerCase();
    return words.some(word => text.includes(word));
  });

export const tablesWith = async (server, words) =>
  namesWith(await dump(server), words);

/** The tables, and the files (SQLite's too), in which one of `words` stands. */
export async function placesWith(server, words) {
  const files = {};
  const entries = await readdir(server.env.DATA_DIR, {
    recursive: true,
    withFileTypes: true,
  });
  for (const { name, parentPath } of entries.filter(it => it.isFile())) {
    files[name] = [name, await readFile(path.join(parentPath, name), 'latin1')];
  }
  return [...(await tablesWith(server, words)), ...namesWith(files, words)];
}
