import path from 'node:path';
import { act, render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { App } from '@/components/shell/App';
import { createServices } from '@/lib/services/createServices';
import { createSessionStorage } from '@/lib/session/sessionStorage';
import { createFakeDevice } from './fakeDevice';
import { waitForMap } from './map';
import { createProcessBoundary } from './processBoundary';

export const HOME = { lat: 45, lon: -110 };

const routes = getMockContext(path.join(__dirname, '../../app'));
const runningPhones = new Set();

afterEach(() => runningPhones.forEach((phone) => phone.terminateApp()));

/** Returns a phone with the app installed, signed out and not running. */
export function createPhone(server) {
  const billingSettings = {};
  const device = createFakeDevice(billingSettings);
  let boundary;
  let view;

  const phone = {
    device,
    billingSettings,
    /** The server's test account: `email`, `password`, `token` and `user`. */
    login: undefined,
    services: undefined,
    /** The signed-in account's services. */
    get account() {
      return phone.services.store.getState().account;
    },

    /** Starts the process with no screen mounted, as a background task does. */
    async startServices() {
      boundary = createProcessBoundary(device);
      runningPhones.add(phone);
      phone.services = createServices(server.url, boundary.adapters);
      await phone.services.startApp();
    },

    /** Only one phone can have its screens mounted at a time. */
    async launchApp() {
      if (!runningPhones.has(phone)) await phone.startServices();
      view = render(<App services={phone.services} routes={routes} />);
      if (phone.account && !phone.services.session.store.getState().isSignInRequired)
        await waitForMap();
    },

    terminateApp() {
      boundary.terminateProcess();
      view?.unmount();
      view = undefined;
      runningPhones.delete(phone);
      // Going offline closes the process's sockets.
      const condition = device.network.getCondition();
      device.network.setCondition('offline');
      device.network.setCondition(condition);
    },

    async restartApp() {
      phone.terminateApp();
      await phone.launchApp();
    },

    /** Reports a fix, by default a current one with 5 m accuracy, to every location consumer. */
    async moveTo(fields) {
      const fix = {
        timeMs: device.clock.getNowMs(),
        accuracyM: 5,
        altM: null,
        speedMps: null,
        courseDeg: null,
        ...fields,
      };
      await act(async () => {
        device.locationProvider.reportFix(fix);
        await device.locationUpdates.deliverFixes([fix]);
      });
    },

    advanceTime: (durationMs) => act(async () => device.clock.advanceTime(durationMs)),
    setNetwork: (condition) => act(async () => device.network.setCondition(condition)),
    setInForeground: (isInForeground) =>
      act(async () => device.appActivity.setInForeground(isInForeground)),

    /** Stores a record without going through a screen, and returns it. */
    async createRecord(type, fields) {
      let record;
      await act(async () => {
        record = phone.account.records.createRecord(type, fields);
      });
      return record;
    },
    createMarker: (fields) =>
      phone.createRecord('marker', {
        ...HOME,
        name: 'Ridge',
        icon: 'flag',
        color: 'red',
        kind: 'manual',
        ...fields,
      }),
    getRecords: (type) => [...phone.account.records.store.getState()[type].values()],
  };
  return phone;
}

/** Returns a phone that is not running, with the stored session of a new account. */
export async function createSignedInPhone(server, accountOptions) {
  const phone = createPhone(server);
  phone.login = await server.createAccount(accountOptions);
  const { user, token } = phone.login;
  const storage = createSessionStorage(phone.device);
  await storage.writeProfile({ user, pendingSettings: null });
  await storage.writeToken(user.id, token);
  return phone;
}

/** Returns a phone that shows the Map of a new account, by default a free one. */
export async function launchPhone(server, accountOptions) {
  const phone = await createSignedInPhone(server, accountOptions);
  await phone.launchApp();
  return phone;
}
