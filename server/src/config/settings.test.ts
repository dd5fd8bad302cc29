import { expect, it } from 'vitest';
import { readSettings, serverSettingsSchema } from './settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgresql://app@localhost/app',
  PUBLIC_URL: 'https://reagentry.test/',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Reagentry <reagentry@reagentry.test>',
};

function readWithOverrides(overrides = {}) {
  const environment = { ...REQUIRED_SETTINGS, TRUST_PROXY: '127.0.0.1', ...overrides };
  return readSettings(serverSettingsSchema, environment);
}

it.each(Object.keys(REQUIRED_SETTINGS))('names %s when it is missing', (name) => {
  expect(() => readWithOverrides({ [name]: '' })).toThrow(`${name}: is required`);
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/app'],
  ['PUBLIC_URL', 'http://reagentry.test'],
  ['PORT', 'https'],
  ['SMTP_URL', 'localhost:25'],
  ['TRUST_PROXY', 'false'],
  ['TRUST_PROXY', '0'],
  ['TRUST_PROXY', 'proxy.example.test'],
  ['LOOKUP_URL', 'https://lookup.test/'],
  ['SDS_SEARCH_URL', 'https://sheets.test/{query}'],
  ['LOOKUP_HEADERS', 'X-Key: secret'],
  ['TRUSTED_SOURCE_HOSTS', 'sheets.test'],
])('names %s when it is %s', (name, value) => {
  expect(() => readWithOverrides({ [name]: value })).toThrow(`${name}: `);
});

it('requires TLS or a proxy', () => {
  expect(() => readWithOverrides({ TRUST_PROXY: '' })).toThrow(/TLS_CERT_FILE.*TRUST_PROXY/);
});

it('requires a key with a certificate', () => {
  expect(() => readWithOverrides({ TLS_CERT_FILE: 'cert.pem' })).toThrow('must be set together');
});

it.each([
  ['true', 1],
  ['2', 2],
  ['loopback', ['loopback']],
  ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
])('parses TRUST_PROXY=%s', (value, expected) => {
  expect(readWithOverrides({ TRUST_PROXY: value }).TRUST_PROXY).toEqual(expected);
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(readWithOverrides().PUBLIC_URL).toBe('https://reagentry.test');
});

it('listens on loopback and trusts no source host by default', () => {
  expect(readWithOverrides()).toMatchObject({ HOST: '127.0.0.1', TRUSTED_SOURCE_HOSTS: [] });
});
