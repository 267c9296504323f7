import { registerRootComponent } from 'expo';
import './global.css';
import { launch } from './services/device/launch';

// An error caught while the bundle's top level is still running makes V8 parse
// all of it again for the stack, and react-native-web catches one as it loads.
// eslint-disable-next-line global-require -- so the app loads after that
launch(() => registerRootComponent(require('./App').default));
