import { launchImageLibraryAsync } from 'expo-image-picker';
import { MAX_UPLOAD_BYTES } from '../../../rules/uploads';
import { failure } from '../../utils/failure';
import { api } from './client';

// A photo on a slow uplink takes longer than any other call.
const TIMEOUT_MS = 120_000;

/** The `url` of a picture that the user picks, or null if they pick none. */
export async function pickAndUploadImage() {
  const picked = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // These two make a phone hand over JPEG for HEIC, which the server lacks.
    quality: 0.9,
    preferredAssetRepresentationMode: 'compatible',
  }).catch(cause => {
    throw failure('not_picture', { cause });
  });
  if (picked.canceled) return null;

  const [{ file, fileSize, uri, mimeType = 'image/jpeg' }] = picked.assets;
  if (fileSize > MAX_UPLOAD_BYTES) throw failure('picture_too_large');
  const form = new FormData();
  // A browser gives a File; React Native reads the file at `uri` itself.
  form.append('file', file ?? { uri, name: 'picture', type: mimeType });
  const { url } = await api.post('/uploads', form, {
    headers: { 'content-type': 'multipart/form-data' },
    timeout: TIMEOUT_MS,
  });
  return url;
}
