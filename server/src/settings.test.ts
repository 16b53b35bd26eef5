import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { readDatabaseUrl, readSettings } from './settings';

const EXAMPLE = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));
const COMPLETE = { ...EXAMPLE, AUTH_SECRET: 'x'.repeat(32) };

it('needs only a secret added to the example, and is closed by default', () => {
  expect(() => readSettings(EXAMPLE)).toThrow(/^AUTH_SECRET is not set\.$/);
  expect(readSettings(COMPLETE)).toMatchObject({
    host: '127.0.0.1',
    trustProxy: ['127.0.0.1'],
    metricsToken: null,
    smsGatewayUrl: null,
  });
});

it('names every missing setting at once', () => {
  const required = Object.keys(EXAMPLE).filter((name) => name !== 'TRUST_PROXY');
  for (const name of required) expect(() => readSettings({})).toThrow(`${name} is not set.`);
});

it.each([
  ['DATABASE_URL', 'postgres://user:hunter2@db/hitohi'],
  ['DATABASE_URL', 'mysql://user:hunter2@db'],
  ['SMTP_URL', 'mail.agency.example:587'],
  ['SMTP_URL', 'smtp://mail.agency.example?requireTLS=false'],
  ['MAIL_FROM', 'Aoba Staffing'],
  ['AUTH_SECRET', 'hunter2'],
  ['PUBLIC_URL', 'http://jobs.agency.example'],
  ['PUBLIC_URL', 'https://agency.example/jobs'],
  ['PUBLIC_URL', 'jobs.agency.example'],
  ['AGENCY_PHONE', 'ask at the desk'],
  ['REGISTRATION_URL', 'www.agency.example'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '3'],
  ['PORT', '80a'],
  ['PUSH_RELAY_URL', 'relay:8088'],
  ['SMS_GATEWAY_URL', 'http://user:hunter2@gateway/'],
  ['METRICS_TOKEN', 'hunter2'],
  ['LOG_LEVEL', 'loud'],
])('refuses %s=%s by name, without repeating it', (name, value) => {
  const start = () => readSettings({ ...COMPLETE, [name]: value });
  expect(start).toThrow(new RegExp(`^${name} must [^\n]+$`));
  expect(start).not.toThrow(value);
});

it('asks for TRUST_PROXY unless the public address is on loopback', () => {
  const direct = { ...COMPLETE, TRUST_PROXY: '' };
  expect(() => readSettings(direct)).toThrow(/^TRUST_PROXY is not set/);
  expect(readSettings({ ...direct, PUBLIC_URL: ' http://LOCALHOST:3000/ ' })).toMatchObject({
    publicUrl: 'http://localhost:3000',
    trustProxy: [],
  });
});

it('gives a command its database with nothing else set', () => {
  const DATABASE_URL = 'mysql://hitohi:password@db.example/hitohi';
  expect(readDatabaseUrl({ DATABASE_URL })).toBe(DATABASE_URL);
});

it('lets a database on loopback hand over its key, so that a password needs no TLS there', () => {
  expect(readDatabaseUrl(EXAMPLE)).toBe(`${EXAMPLE.DATABASE_URL}?allowPublicKeyRetrieval=true`);
});
