import createMetroConfig from '../createMetroConfig';

jest.mock('expo/metro-config', () => ({ getDefaultConfig: () => ({ transformer: {} }) }));

function createConfig({ apiUrl = 'https://maps.example.com', projectRoot = '/checkout/mobile' }) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  return createMetroConfig(projectRoot);
}

function getTransformOptions(apiUrl, options) {
  return createConfig({ apiUrl }).transformer.getTransformOptions([], options);
}

it.each([{ projectRoot: '/other-checkout/mobile' }, { apiUrl: 'https://staging.example.com' }])(
  'uses another transform cache for %j',
  (settings) => {
    expect(createConfig(settings).cacheVersion).not.toBe(createConfig({}).cacheVersion);
  },
);

it.each(['', 'maps.example.com', 'http://maps.example.com'])(
  'fails a release build with the API URL "%s"',
  async (apiUrl) => {
    await expect(getTransformOptions(apiUrl, { dev: false })).rejects.toThrow(
      'EXPO_PUBLIC_API_URL',
    );
  },
);

it.each([
  { apiUrl: 'https://maps.example.com', dev: false },
  { apiUrl: 'http://127.0.0.1:3000', dev: true },
])('inlines requires with the API URL $apiUrl and dev $dev', async ({ apiUrl, dev }) => {
  const { transform } = await getTransformOptions(apiUrl, { dev });

  expect(transform.inlineRequires).toBe(true);
});
