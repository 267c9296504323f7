export {
  deleteItemAsync as eraseSecret,
  getItemAsync as readSecret,
  setItemAsync as writeSecret,
} from 'expo-secure-store';

// Only a browser has other tabs that could replace a secret.
export const reloadWhenReplaced = () => {};
