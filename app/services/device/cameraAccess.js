import { Camera } from 'expo-camera';

export { openSettings } from 'expo-linking';

const stateOf = ({ granted }) => (granted ? 'granted' : 'denied');

export const askForCamera = async () =>
  stateOf(await Camera.requestCameraPermissionsAsync());

/** The state without a prompt, or null where that tells nothing new. */
export const checkCamera = async () =>
  stateOf(await Camera.getCameraPermissionsAsync());
