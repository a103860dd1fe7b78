import { registerRootComponent } from 'expo';
import App from './app/App';
import { launch } from './lib/launch';
import { loadTypefaces } from './lib/loading/loadTypefaces';

loadTypefaces();
registerRootComponent(App);
launch();
