import { setStringAsync } from 'expo-clipboard';

export async function shareLink(title, url) {
  if (!navigator.share) return setStringAsync(url);
  await navigator.share({ title, url }).catch(error => {
    // The user closed the sheet.
    if (error.name !== 'AbortError') throw error;
  });
  return false;
}
