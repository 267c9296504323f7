import { QueryClientProvider } from '@tanstack/react-query';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ConfirmProvider, ErrorBoundary, Toasts } from './components/common';
import './locales';
import RootNavigator from './navigation/RootNavigator';
import { persistor, store } from './redux/store';
import { queryClient } from './services/api/queryClient';
import { onUncaughtError } from './services/device/uncaughtErrors';
import { log, onLogLine } from './utils/log';
import { toastBug } from './utils/toast';

onUncaughtError(error => log.error('An error was not caught', error));
onLogLine(({ level }) => level === 'error' && toastBug());

export default function App() {
  return (
    <SafeAreaProvider>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <QueryClientProvider client={queryClient}>
            <ConfirmProvider>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </ConfirmProvider>
            <Toasts />
          </QueryClientProvider>
        </PersistGate>
      </Provider>
    </SafeAreaProvider>
  );
}
