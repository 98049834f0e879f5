import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import buildSettings from './build/buildSettings.json';
import { registerBackgroundTasks } from './src/native/backgroundTasks';
import { createNativeServices } from './src/native/createNativeServices';

/** Metro treats a `require` inside `try` as optional, so a fresh checkout bundles too. */
function loadRecordingAssets() {
  try {
    return require('./assets/audio/recordings');
  } catch {
    console.warn('This build has no recordings. Run `npm run audio:prepare`.');
    return {};
  }
}

const services = createNativeServices(buildSettings, loadRecordingAssets());

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerBackgroundTasks();
