import { launchImageLibraryAsync } from 'expo-image-picker';
import { readTicketCode } from '../../rules/ticketCode';
import { codesInPicture } from './codesInPicture';

const noCode = cause =>
  Object.assign(new Error('No QR code in this picture.', { cause }), {
    word: 'no_code',
  });

/** The text of the QR in a picture that the user picks, or null if cancelled. */
export async function pickCodeFromPicture() {
  let texts;
  try {
    const picked = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (picked.canceled) return null;
    texts = await codesInPicture(picked.assets[0].uri);
  } catch (error) {
    throw noCode(error);
  }
  if (texts.length === 0) throw noCode();
  return texts.find(readTicketCode) ?? texts[0];
}
