import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';
import { getSourceFeatures, longPressMap, waitForMap } from './support/map';
import { createPhone, createSignedInPhone, HOME, launchPhone } from './support/phone';
import { setUpServer } from './support/server';
import {
  openTab,
  pressAlertButton,
  pressBackButton,
  pressButton,
  signInWithPassword,
  typeText,
} from './support/user';

const server = setUpServer();

async function launchSignedOutPhone() {
  const phone = createPhone(server);
  await phone.launchApp();
  return phone;
}

async function requestCode(buttonName, email, newPassword) {
  await pressButton(buttonName);
  await typeText('E-mail', email);
  if (newPassword) await typeText('New password', newPassword);
  await pressButton('Send e-mail');
  await screen.findByText('Check your e-mail');
  return (await server.readSignInMail(email)).code;
}

async function enterCode(code) {
  await typeText('Code', code);
  await pressButton('Sign in');
}

const openUrl = (url) =>
  act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
const createEmail = () => `${randomUUID()}@example.com`;
const findMapTab = () => screen.findByRole('tab', { name: 'Map', selected: true });
const postSignIn = (body) =>
  axios.post(`${server.url}/auth/sign-in`, body, { adapter: 'http', proxy: false });

describe('with a password', () => {
  it('opens the Map', async () => {
    await launchSignedOutPhone();

    await signInWithPassword(await server.createAccount());

    expect(await findMapTab()).toBeOnTheScreen();
  });

  it('keeps the token in secure storage only', async () => {
    const phone = await launchSignedOutPhone();

    await signInWithPassword(await server.createAccount());
    await waitForMap();

    const { token } = phone.services.session.store.getState();
    expect([...phone.device.secureStorage.items.values()]).toContain(token);
    expect([...phone.device.keyValueStorage.items.values()].join()).not.toContain(token);
  });

  it('reports a wrong password', async () => {
    const { email } = await server.createAccount();
    await launchSignedOutPhone();

    await signInWithPassword({ email, password: 'not the password' });

    expect(await screen.findByRole('alert')).toHaveTextContent(/password/);
  });

  it('reports an invalid address beside its field', async () => {
    await launchSignedOutPhone();

    await signInWithPassword({ email: 'hunter', password: 'any password' });

    expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  });

  it('reports that there is no signal', async () => {
    const phone = await launchSignedOutPhone();
    await phone.setNetwork('offline');

    await signInWithPassword(await server.createAccount());

    expect(await screen.findByText(/Check your signal/)).toBeOnTheScreen();
  });
});

describe('with an e-mailed code', () => {
  it('creates an account with the chosen password', async () => {
    const email = createEmail();
    await launchSignedOutPhone();

    await enterCode(await requestCode('Create account', email, 'elk in the timber'));
    await waitForMap();

    expect((await postSignIn({ email, password: 'elk in the timber' })).status).toBe(200);
  });

  it('replaces a forgotten password', async () => {
    const { email } = await server.createAccount();
    await launchSignedOutPhone();

    await enterCode(await requestCode('Forgot password', email, 'a new password'));
    await waitForMap();

    expect((await postSignIn({ email, password: 'a new password' })).status).toBe(200);
  });

  it('sets the new password although the app was ended before the link was opened', async () => {
    const { email } = await server.createAccount();
    const phone = await launchSignedOutPhone();
    const code = await requestCode('Forgot password', email, 'a new password');
    await phone.restartApp();
    await screen.findByLabelText('Password');

    await openUrl(`sidehill://sign-in?email=${encodeURIComponent(email)}&code=${code}`);
    await screen.findByText('Is this you?');
    await pressButton('Sign in');
    await waitForMap();

    expect((await postSignIn({ email, password: 'a new password' })).status).toBe(200);
    expect([...phone.device.secureStorage.items.values()].join()).not.toContain('a new password');
  });

  it('accepts the code typed in lower case', async () => {
    await launchSignedOutPhone();
    const code = await requestCode('E-mail me a sign-in link', createEmail());

    await enterCode(code.toLowerCase());

    expect(await findMapTab()).toBeOnTheScreen();
  });

  it('signs in from the deep link once the user confirms the address', async () => {
    const email = `elk+${createEmail()}`;
    await launchSignedOutPhone();
    const code = await requestCode('E-mail me a sign-in link', email);

    await openUrl(`sidehill://sign-in?email=${encodeURIComponent(email)}&code=${code}`);
    await screen.findByText(`You are signing in as ${email}.`);
    await pressButton('Sign in');

    expect(await findMapTab()).toBeOnTheScreen();
  });
});

describe('with a stored session', () => {
  it.each(['offline', 'stalled', 'captivePortal'])(
    'opens the stored markers when the network is %s',
    async (condition) => {
      const phone = await launchPhone(server);
      await phone.createMarker();
      await phone.setNetwork(condition);

      await phone.restartApp();

      expect(getSourceFeatures('markers')).toHaveLength(1);
    },
  );

  it('stays signed in while the keychain is locked', async () => {
    const phone = await createSignedInPhone(server);
    phone.device.secureStorage.isLocked = true;
    await phone.startServices();

    phone.device.secureStorage.isLocked = false;
    await phone.setInForeground(true);

    await waitFor(() =>
      expect(phone.services.session.store.getState().token).toBe(phone.login.token),
    );
  });

  it('revokes a session that was signed out offline when the signal returns', async () => {
    const phone = await launchPhone(server);
    const request = {
      adapter: 'http',
      proxy: false,
      validateStatus: null,
      headers: { Authorization: `Bearer ${phone.login.token}` },
    };
    await phone.setNetwork('offline');
    await act(() => phone.services.session.signOut());

    await phone.setNetwork('online');

    await waitFor(async () =>
      expect((await axios.get(`${server.url}/account`, request)).status).toBe(401),
    );
  });

  it("shows none of the previous account's markers to the next", async () => {
    const phone = await launchPhone(server);
    await phone.createMarker();
    await act(() => phone.services.session.signOut());

    await signInWithPassword(await server.createAccount());
    await waitForMap();

    expect(getSourceFeatures('markers')).toEqual([]);
  });
});

describe('after a 401', () => {
  async function revokeSession(phone) {
    await server.revokeSessions(phone.login.user.id);
    await phone.setInForeground(true);
    await screen.findByLabelText('Password');
  }

  async function interruptMarkerEditor() {
    const phone = await launchPhone(server);
    await longPressMap(HOME);
    await pressButton('Marker');
    await typeText('Notes', 'Fresh rub');
    await revokeSession(phone);
    return phone;
  }

  it('keeps the text of an open editor unless the user discards it', async () => {
    const phone = await interruptMarkerEditor();

    await signInWithPassword(phone.login);
    await pressAlertButton('Cancel');
    await pressButton('Save');

    expect(phone.getRecords('marker')).toMatchObject([{ notes: 'Fresh rub' }]);
  });

  it('closes an open editor when another account signs in', async () => {
    await interruptMarkerEditor();

    await signInWithPassword(await server.createAccount());
    await findMapTab();

    expect(screen.queryByText('New marker', { includeHiddenElements: true })).toBeNull();
  });

  it('leads to the Map from another tab', async () => {
    const phone = await launchPhone(server);
    await openTab('Saved');
    await revokeSession(phone);

    await signInWithPassword(phone.login);

    expect(await findMapTab()).toBeOnTheScreen();
  });

  it("continues offline on Android's back button", async () => {
    await revokeSession(await launchPhone(server));

    await pressBackButton();

    expect(await findMapTab()).toBeOnTheScreen();
  });
});
