import { scanFromURLAsync } from 'expo-camera';

export const codesInPicture = async uri =>
  (await scanFromURLAsync(uri, ['qr'])).map(code => code.data ?? '');
