import { registerRootComponent } from 'expo';
import './global.css';
import App from './App';
import { launch } from './services/launch';

launch(() => registerRootComponent(App));
