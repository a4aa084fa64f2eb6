import { createFakeClock } from '@sidehill/dev/testing/fakeClock';
import { buildPlace, SEARCH_ORIGIN } from '@sidehill/dev/testing/placeFixtures';
import { expect, it, vi } from 'vitest';
import { createPlaceSearch, type Place } from '.';
import { UnreachableError } from '../api';

const BEAR_CREEK = buildPlace('Bear Creek', 5);
const BEAR_LAKE = buildPlace('Bear Lake', 50);

function setUpSearch(offlinePlaces: Place[] = []) {
  const clock = createFakeClock();
  const sendRequest = vi.fn().mockResolvedValue({ results: [BEAR_LAKE, BEAR_CREEK] });
  const { store, search } = createPlaceSearch({
    api: { baseUrl: '', sendRequest },
    clock,
    searchOfflinePlaces: () => offlinePlaces,
  });

  async function completeSearch(query: string, origin = SEARCH_ORIGIN) {
    search(query, origin);
    clock.advanceTime(1000);
    await vi.waitUntil(() => store.getState().status !== 'searching', { timeout: 60_000 });
    const { status, matches } = store.getState();
    return { status, places: matches.map(({ item }) => item) };
  }

  return { clock, sendRequest, store, search, completeSearch };
}

it('sends one request after a burst of typing', async () => {
  const { search, completeSearch, sendRequest } = setUpSearch();

  search('be', SEARCH_ORIGIN);
  search('bea', SEARCH_ORIGIN);
  await completeSearch('bear');

  expect(sendRequest).toHaveBeenCalledOnce();
});

it('sends only the 0.05° cell of the origin', async () => {
  const { completeSearch, sendRequest } = setUpSearch();

  await completeSearch('bear', { lat: 45.06123, lon: -110.01234 });

  expect(sendRequest.mock.calls[0][0].query).toEqual({ q: 'bear', lat: 45.05, lon: -110 });
});

it.each(['45.0612, -110.0123', 'lat 45.0612 lon', '12TWQ7881', '12T WQ 788 834', 'N 45° 03'])(
  'does not send the coordinates "%s"',
  async (query) => {
    const { completeSearch, sendRequest } = setUpSearch();

    await completeSearch(query);

    expect(sendRequest).not.toHaveBeenCalled();
  },
);

it("merges the server's places with the offline ones", async () => {
  const { completeSearch } = setUpSearch([BEAR_CREEK]);

  expect(await completeSearch('bear')).toEqual({
    status: 'succeeded',
    places: [BEAR_CREEK, BEAR_LAKE],
  });
});

it('keeps the offline places when the request fails', async () => {
  const { completeSearch, sendRequest } = setUpSearch([BEAR_CREEK]);
  sendRequest.mockRejectedValue(new UnreachableError(null));

  expect(await completeSearch('bear')).toEqual({ status: 'failed', places: [BEAR_CREEK] });
});

it('ignores a late response to an earlier query', async () => {
  const { clock, search, completeSearch, sendRequest, store } = setUpSearch();
  let resolveLateResponse;
  const lateResponse = new Promise((resolve) => (resolveLateResponse = resolve));
  sendRequest.mockReturnValueOnce(lateResponse);
  search('creek', SEARCH_ORIGIN);
  clock.advanceTime(1000);
  await completeSearch('lake');

  resolveLateResponse({ results: [BEAR_CREEK] });
  await lateResponse;

  expect(store.getState().matches).toMatchObject([{ item: BEAR_LAKE }]);
});
