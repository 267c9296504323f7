// The scanner opens the camera next, which is quick while it is still on.
const KEEP_WARM_MS = 1000;

export const openSettings = null;

export const openCamera = () =>
  navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1280, height: 720 },
  });

export const closeCamera = stream =>
  stream.getTracks().forEach(track => track.stop());

export async function askForCamera() {
  if (!window.isSecureContext) return 'insecure';
  try {
    setTimeout(closeCamera, KEEP_WARM_MS, await openCamera());
    return 'granted';
  } catch (error) {
    return error.name === 'NotAllowedError' ? 'denied' : 'missing';
  }
}

export async function checkCamera() {
  if (!window.isSecureContext) return null;
  const { state } = await navigator.permissions.query({ name: 'camera' });
  if (state === 'prompt') return null;
  return askForCamera();
}
