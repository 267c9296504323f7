import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function handOverFile(bytes, { fileName, ...type }) {
  // It stays in the cache: an Android app may read it after the sheet closes.
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, type);
}
