import { expect, test } from 'vitest';
import { parseConfig, productionConfigSchema, type Environment } from './config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://db.example.com/coach',
  SECRET_KEY: 'k'.repeat(32),
  PUBLIC_URL: 'https://coach.example.com',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'coach@example.com',
  MODEL_BASE_URL: 'https://model.example.com/v1',
  MODEL_NAME: 'model',
};

function parseSettings(overrides: Environment) {
  return parseConfig(productionConfigSchema, { ...REQUIRED_SETTINGS, ...overrides });
}

test.each(Object.keys(REQUIRED_SETTINGS))('%s has no default', (name) => {
  expect(() => parseConfig(productionConfigSchema, {})).toThrow(`${name} is missing`);
});

test('an empty setting takes its default', () => {
  expect(parseSettings({ PORT: '', HOST: '' })).toMatchObject({ PORT: 4000, HOST: '127.0.0.1' });
});

test.each([
  ['SECRET_KEY', 'hunter2'],
  ['PUBLIC_URL', 'http://coach.example.com'],
  ['PUBLIC_URL', 'coach.example.com'],
  ['CORS_ORIGINS', '*'],
  ['TRUSTED_PROXIES', 'true'],
  ['AI_TIMEOUT_MS', '30000'],
])('refuses %s=%s, naming the setting and not its value', (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(`${name}: `);
  expect(() => parseSettings({ [name]: value })).not.toThrow(value);
});

test('reduces each CORS entry to its origin', () => {
  const config = parseSettings({ CORS_ORIGINS: 'https://a.example.com/, http://localhost:8081' });
  expect(config.CORS_ORIGINS).toEqual(['https://a.example.com', 'http://localhost:8081']);
});
