export {
  deleteItemAsync as eraseSecret,
  getItemAsync as readSecret,
  setItemAsync as writeSecret,
} from 'expo-secure-store';
