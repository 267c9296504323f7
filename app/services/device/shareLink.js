import { Share } from 'react-native';

/** Gives true if the link was copied, for want of a share sheet. */
export async function shareLink(title, url) {
  await Share.share({ title, message: `${title}\n${url}` });
  return false;
}
