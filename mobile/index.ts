import { registerRootComponent } from 'expo';
import App from './app/App';
import { launch } from './lib/launch';

launch();
registerRootComponent(App);
