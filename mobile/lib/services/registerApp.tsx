import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { z } from 'zod';
import { App } from '@/components/shell/App';
import type { Adapters } from './adapters';
import { createServices } from './createServices';

const apiUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'EXPO_PUBLIC_API_URL must be the http(s) URL of the Sidehill server',
});

/** Builds the services on `adapters` and starts the app. Each entry point calls it once. */
export function registerApp(adapters: Adapters): void {
  const apiUrl = apiUrlSchema.parse(process.env.EXPO_PUBLIC_API_URL).replace(/\/$/, '');
  const services = createServices(apiUrl, adapters);
  const routes = require.context('../../app');
  void preventAutoHideAsync();
  void services.startApp();
  registerRootComponent(() => <App services={services} routes={routes} />);
}
