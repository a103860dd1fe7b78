import { registerRootComponent } from 'expo';
import App from './app/App';
import { launch } from './lib/launch';

registerRootComponent(App);
launch();
