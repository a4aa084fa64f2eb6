import { fetchPeers } from '@sidehill/core/share';
import { waitFor } from '@testing-library/react-native';
import { getSourceFeatures } from './map';
import { createSignedInPhone, HOME } from './phone';

/** Returns a Pro user's phone whose services run with no screen mounted. */
export async function startProPhone(server, accountOptions) {
  const phone = await createSignedInPhone(server, { plan: 'pro', ...accountOptions });
  await phone.startServices();
  return phone;
}

export async function acceptFirstInvitation({ account: { share } }) {
  const invitationId = await waitFor(async () => {
    await share.refreshLists();
    return share.store.getState().invitations.find(({ isAccepted }) => !isAccepted).id;
  });
  await share.acceptInvitation(invitationId);
}

/** Resolves once the location task is running, so that the next fix reaches it. */
export async function startSession(owner) {
  await owner.account.share.startSharing();
  await waitFor(() => expect(owner.device.locationUpdates.activeOptions).not.toBeNull());
}

/** Resolves once `owner` is sharing the position HOME with each of `viewers`. */
export async function shareWith(owner, viewers) {
  for (const viewer of viewers) {
    await owner.account.share.inviteContact({ email: viewer.login.email });
    await acceptFirstInvitation(viewer);
  }
  await startSession(owner);
  await owner.moveTo(HOME);
  await waitForLatitudes(viewers[0], [HOME.lat]);
}

/** Returns the latitudes that the server shows `viewer`. */
export async function fetchLatitudes(viewer) {
  return (await fetchPeers(viewer.account.api)).map(({ lat }) => lat);
}

export function waitForLatitudes(viewer, expected) {
  return waitFor(async () => expect(await fetchLatitudes(viewer)).toEqual(expected));
}

/** Waits until the mounted Map draws a peer's dot at each of `positions`, and no other. */
export function waitForDots(positions) {
  const expected = positions.map(({ lat, lon }) => ({ geometry: { coordinates: [lon, lat] } }));
  return waitFor(() => expect(getSourceFeatures('peers')).toMatchObject(expected));
}
