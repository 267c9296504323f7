import { QueryClientProvider } from '@tanstack/react-query';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ConfirmProvider, Toasts } from './components/common';
import './locales';
import RootNavigator from './navigation/RootNavigator';
import { persistor, store } from './redux/store';
import { queryClient } from './services/api/queryClient';

export default function App() {
  return (
    <SafeAreaProvider>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <QueryClientProvider client={queryClient}>
            <ConfirmProvider>
              <RootNavigator />
            </ConfirmProvider>
            <Toasts />
          </QueryClientProvider>
        </PersistGate>
      </Provider>
    </SafeAreaProvider>
  );
}
