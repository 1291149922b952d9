import { registerRootComponent } from 'expo';
import './src/services/browser-setup';
import './src/services/zod-setup';
import App from './App';

registerRootComponent(App);
