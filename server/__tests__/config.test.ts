import { expect, test } from 'vitest';

import { parseConfig } from '../config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://furrow:secret@localhost/furrow',
  SMTP_URL: 'smtps://localhost',
  PUBLIC_URL: 'https://furrow.example.com',
  MEDIA_DIRECTORY: '/srv/furrow/media',
};

test.each(Object.keys(REQUIRED_VARIABLES))('names a missing %s', (name) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(name);
});

test.each([
  ['PUBLIC_URL', 'http://furrow.example.com'],
  ['PUBLIC_URL', 'https://example.com/furrow'],
  ['DATABASE_URL', 'mysql://localhost/furrow'],
  ['TRUSTED_PROXIES', 'true'],
  ['PORT', 'eighty'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

test('names the missing variable of a partly configured provider', () => {
  const environment = { ...REQUIRED_VARIABLES, APPLE_BUNDLE_ID: 'app.furrow' };

  expect(() => parseConfig(environment)).toThrow('APPLE_PRIVATE_KEY');
});

test('switches off a provider whose variables are blank', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, GOOGLE_CLIENT_IDS: ' ', APPLE_KEY_ID: '' });

  expect(config).toMatchObject({ googleClientIds: [], appleCredentials: null });
});

test('removes the padding and the trailing slash of PUBLIC_URL', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, PUBLIC_URL: ' https://Example.com/ ' });

  expect(config.publicUrl).toBe('https://example.com');
});

test('splits a list at commas and spaces', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, GOOGLE_CLIENT_IDS: 'web, ios,' });

  expect(config.googleClientIds).toEqual(['web', 'ios']);
});
