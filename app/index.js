import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { scheduleBackgroundSync } from './src/services/backgroundSync';
import { syncInBackground } from './src/usecases/device/syncInBackground';

AppRegistry.registerComponent(name, () => App);
scheduleBackgroundSync(syncInBackground);
