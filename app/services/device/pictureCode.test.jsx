import { scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickCodeFromPicture } from './pictureCode';

jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function pickPictureOf(...texts) {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a' }] });
  scanFromURLAsync.mockResolvedValue(texts.map(data => ({ data })));
  return pickCodeFromPicture();
}

test('of the codes in a picture, the ticket is taken', async () => {
  const code = 'C'.repeat(32);
  expect(await pickPictureOf('https://example.com', code)).toBe(code);
});

test('a picture without a code is refused', () =>
  expect(pickPictureOf()).rejects.toMatchObject({ word: 'no_code' }));

test('cancelling gives null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true });
  expect(await pickCodeFromPicture()).toBeNull();
});
