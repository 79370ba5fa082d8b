import buildAppConfig from '../app.config';

const RELEASE_ENVIRONMENT = { API_URL: 'https://api.example.com', MAPBOX_ACCESS_TOKEN: 'pk.test' };

function buildConfigWith(overrides) {
  jest.replaceProperty(process, 'env', { ...RELEASE_ENVIRONMENT, ...overrides });
  return buildAppConfig({ config: {} });
}

afterEach(() => jest.restoreAllMocks());

test('refuses a release with a plain HTTP address', () => {
  expect(() => buildConfigWith({ API_URL: 'http://api.example.com' })).toThrow(
    'Expected an https:// address',
  );
});

test('refuses plain HTTP in a release bundle of the development variant', () => {
  const environment = {
    APP_VARIANT: 'development',
    NODE_ENV: 'production',
    API_URL: 'http://localhost:3000',
  };

  expect(() => buildConfigWith(environment)).toThrow('Expected an https:// address');
});

test.each(['API_URL', 'MAPBOX_ACCESS_TOKEN'])('refuses a release without %s', (variableName) => {
  expect(() => buildConfigWith({ [variableName]: undefined })).toThrow(variableName);
});

test('refuses to embed a secret Mapbox token', () => {
  expect(() => buildConfigWith({ MAPBOX_ACCESS_TOKEN: 'sk.secret' })).toThrow(
    'Expected a public Mapbox token',
  );
});

test('accepts plain HTTP in a development build', () => {
  const config = buildConfigWith({ APP_VARIANT: 'development', API_URL: 'http://localhost:3000/' });

  expect(config.extra.apiUrl).toBe('http://localhost:3000');
});

test("derives Google's URL scheme from the iOS client id", () => {
  const config = buildConfigWith({ GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com' });

  expect(config.plugins[0][1]).toEqual({ iosUrlScheme: 'com.googleusercontent.apps.123-abc' });
});
