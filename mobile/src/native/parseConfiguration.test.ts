import { expect, it } from 'vitest';
import { parseConfiguration } from './parseConfiguration';

const settings = {
  firebase: { apiKey: 'key', projectId: 'project', appId: 'app' },
  googleWebClientId: '1-web.apps.googleusercontent.com',
  googleIosClientId: '1-ios.apps.googleusercontent.com',
  shareHost: 'join.example.com',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};

it('accepts complete settings', () => {
  expect(parseConfiguration(settings)).toEqual(settings);
});

it('names every unset setting', () => {
  const unset = { ...settings, firebase: { ...settings.firebase, apiKey: '' }, termsUrl: '' };
  expect(() => parseConfiguration(unset)).toThrow(/firebase\.apiKey: .*\n.*termsUrl: /);
});

it.each([
  ['shareHost', 'https://join.example.com'],
  ['privacyUrl', 'http://example.com/privacy'],
  ['googleIosClientId', 'com.googleusercontent.apps.1-ios'],
])('rejects the %s "%s"', (name, value) => {
  expect(() => parseConfiguration({ ...settings, [name]: value })).toThrow(name);
});
