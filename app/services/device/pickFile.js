import { getDocumentAsync } from 'expo-document-picker';
import { failure } from '../../utils/failure';

/** `{ name, file }`, where `file` can go in a FormData; null if none is picked. */
export async function pickFile(maxBytes) {
  // Any type: phones disagree on a CSV's, and the server names a wrong file.
  const picked = await getDocumentAsync({ base64: false });
  if (picked.canceled) return null;
  const [{ file, name, size, uri }] = picked.assets;
  if (size > maxBytes) throw failure('list_too_large');
  return {
    name,
    // React Native reads the picker's copy at `uri` itself. A browser's File
    // cannot be read once the user has saved it again, so it is copied too.
    file: file
      ? new Blob([await file.arrayBuffer()])
      : { uri, name: 'list', type: 'application/octet-stream' },
  };
}
