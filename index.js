import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App.js';
import { deviceServices } from './src/services/device/deviceServices.js';

preventAutoHideAsync();

function Root() {
  return <App services={deviceServices} />;
}

registerRootComponent(Root);
