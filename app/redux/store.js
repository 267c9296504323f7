import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { persistCombineReducers, persistStore } from 'redux-persist';
import preferences from './preferencesSlice';
import session from './sessionSlice';

export const store = configureStore({
  reducer: persistCombineReducers(
    // With a timeout, a slow read would be overwritten by the empty state.
    { key: 'foyer', version: 1, storage: AsyncStorage, timeout: 0 },
    { preferences, session },
  ),
  // redux-persist's own actions carry functions.
  middleware: defaults => defaults({ serializableCheck: false }),
});

export const persistor = persistStore(store);
