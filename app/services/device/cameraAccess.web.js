// The scanner opens the camera next, which is quick while it is still on.
const KEEP_WARM_MS = 1000;

export const openSettings = null;

const open = which =>
  navigator.mediaDevices.getUserMedia({
    video: { ...which, width: 1280, height: 720 },
  });

/** The camera with this id while it exists, and otherwise the back one. */
export async function openCamera(id) {
  const openBack = () => open({ facingMode: 'environment' });
  return id ? open({ deviceId: { exact: id } }).catch(openBack) : openBack();
}

/** The ids of all cameras, and of the one that films this track. */
export async function camerasBeside(track) {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return {
    ids: devices
      .filter(({ kind }) => kind === 'videoinput')
      .map(({ deviceId }) => deviceId),
    current: track.getSettings().deviceId,
  };
}

export const closeCamera = stream =>
  stream.getTracks().forEach(track => track.stop());

export async function askForCamera(id) {
  if (!window.isSecureContext) return 'insecure';
  try {
    setTimeout(closeCamera, KEEP_WARM_MS, await openCamera(id));
    return 'granted';
  } catch (error) {
    return error.name === 'NotAllowedError' ? 'denied' : 'missing';
  }
}

export async function checkCamera(id) {
  if (!window.isSecureContext) return null;
  // Firefox before 132 and Safari before 16 cannot be asked without a prompt.
  const permission = await navigator.permissions
    ?.query({ name: 'camera' })
    .catch(() => null);
  if (!permission || permission.state === 'prompt') return null;
  return askForCamera(id);
}
