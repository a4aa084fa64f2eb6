import { expect, it } from 'vitest';
import { parseConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql://sidehill@localhost/sidehill',
  PUBLIC_URL: 'https://maps.example.com/',
  SMTP_URL: 'smtps://smtp.example.com',
  MAIL_FROM: 'Sidehill <sign-in@example.com>',
  MAP_DATA_DIR: 'data/map',
};

it.each(Object.keys(ENVIRONMENT))('requires %s', (name) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name}: Required`);
});

it('binds loopback and trusts no proxy by default', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({ HOST: '127.0.0.1', TRUSTED_PROXIES: [] });
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseConfig(ENVIRONMENT).PUBLIC_URL).toBe('https://maps.example.com');
});

it('splits TRUSTED_PROXIES at commas', () => {
  const config = parseConfig({ ...ENVIRONMENT, TRUSTED_PROXIES: '::1, 10.0.0.0/8' });

  expect(config.TRUSTED_PROXIES).toEqual(['::1', '10.0.0.0/8']);
});

it.each([
  ['PORT', '70000'],
  ['PUBLIC_URL', 'maps.example.com'],
  ['PUBLIC_URL', 'https://example.com/maps'],
  ['SMTP_URL', 'https://smtp.example.com'],
  ['TRUSTED_PROXIES', 'true'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name}: `);
});

it('omits the value of an invalid variable, which can hold a password', () => {
  const environment = { ...ENVIRONMENT, DATABASE_URL: 'mysql://sidehill:secret@localhost' };

  expect(() => parseConfig(environment)).toThrow(/DATABASE_URL: Expected a postgresql:\/\/ URL$/);
});
