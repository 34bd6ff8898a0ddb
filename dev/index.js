import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';
import App from '../App.js';
import { deviceServices } from '../src/services/device/deviceServices.js';
import { createBrowserStandIns } from './createBrowserStandIns.js';
import { createSampleStorage } from './createSampleStorage.js';

async function createServices() {
  const services = { ...deviceServices };
  if (Platform.OS === 'web') Object.assign(services, await createBrowserStandIns());
  if (process.env.EXPO_PUBLIC_SAMPLE_ROSTER) services.storage = createSampleStorage(services);
  return services;
}

preventAutoHideAsync();
const servicesPromise = createServices();

function DevApp() {
  return <App services={use(servicesPromise)} />;
}

function Root() {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}

registerRootComponent(Root);
