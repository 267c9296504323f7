import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { persistCombineReducers, persistStore } from 'redux-persist';
import chat from './chatSlice';
import preferences from './preferencesSlice';
import session from './sessionSlice';
import tickets, { storedTicketsLimit } from './ticketsSlice';

export const store = configureStore({
  reducer: persistCombineReducers(
    {
      key: 'foyer',
      version: 1,
      storage: AsyncStorage,
      // With a timeout, a slow read would be overwritten by the empty state.
      timeout: 0,
      transforms: [storedTicketsLimit],
    },
    { chat, preferences, session, tickets },
  ),
  // redux-persist's own actions carry functions.
  middleware: defaults => defaults({ serializableCheck: false }),
});

export const persistor = persistStore(store);
