import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

// Also for a browser's question that nobody answers.
const PATIENCE_MS = 15_000;
const MAX_AGE_MS = 60_000;

// About 100 metres: the server need not learn the house.
const blurred = degrees => Number(degrees.toFixed(3));

async function askDevice() {
  if (!(await requestForegroundPermissionsAsync()).granted) return null;
  const { coords } = await getCurrentPositionAsync({
    accuracy: Accuracy.Balanced,
    // On the web the default is a position of any age.
    maximumAge: MAX_AGE_MS,
  });
  return { lat: blurred(coords.latitude), lng: blurred(coords.longitude) };
}

/** `{ lat, lng }`, or null when it is denied, turned off or not found in time. */
export function findPosition() {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(null), PATIENCE_MS);
    askDevice()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
