import { expect, test } from 'vitest';
import { parseApiUrl } from './api-url';

test.each([
  'https://coach.example.com',
  'https://example.com/coach',
  'http://localhost:4000',
  'http://api.localhost',
  'http://127.0.0.1:4000',
  'http://[::1]:4000',
])('%s is accepted', (url) => {
  expect(parseApiUrl(url)).toBe(url);
});

test.each([
  undefined,
  '',
  'coach.example.com',
  'http://coach.example.com',
  'http://192.168.1.20:4000',
  'http://localhost.example.com',
  'http://127.0.0.1.example.com',
  'http://localhost@example.com',
])('%s is refused', (url) => {
  expect(() => parseApiUrl(url)).toThrow('EXPO_PUBLIC_API_URL must be an HTTPS address');
});

test('a trailing slash is dropped', () => {
  expect(parseApiUrl('https://coach.example.com/')).toBe('https://coach.example.com');
});
