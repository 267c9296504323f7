import { launchImageLibraryAsync } from 'expo-image-picker';
import { readTicketCode } from '../../../rules/ticketCode';
import { failure } from '../../utils/failure';
import { codesInPicture } from './codesInPicture';

/** The text of the QR in a picture that the user picks, or null if cancelled. */
export async function pickCodeFromPicture(isTicket = readTicketCode) {
  let texts;
  try {
    const picked = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (picked.canceled) return null;
    texts = await codesInPicture(picked.assets[0].uri);
  } catch (cause) {
    throw failure('no_code', { cause });
  }
  if (texts.length === 0) throw failure('no_code');
  return texts.find(text => isTicket(text)) ?? texts[0];
}
