import { registerRootComponent } from 'expo';
import './src/services/zod-setup';
import App from './App';

registerRootComponent(App);
