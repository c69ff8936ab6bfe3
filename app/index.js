// Background tasks must be defined as the bundle loads: the system may run them with no screen at all.
import './services/location/trackingTask';
import './services/outbox/backgroundUpload';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import App from './App';
import { startWebApp } from './services/webApp/startWebApp';

preventAutoHideAsync();
registerRootComponent(App);
startWebApp();
