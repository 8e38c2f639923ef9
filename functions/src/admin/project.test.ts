import { expect, test } from 'vitest';
import { projectToAdminister } from './project';

const project = { GOOGLE_CLOUD_PROJECT: 'demo-school' };

test('every missing setting is named', () => {
  expect(() => projectToAdminister({})).toThrow(/GOOGLE_CLOUD_PROJECT.*GOOGLE_APPLICATION_CREDENTIALS/);
  expect(() => projectToAdminister(project)).toThrow(/^Set GOOGLE_APPLICATION_CREDENTIALS/);
  expect(projectToAdminister({ ...project, GOOGLE_APPLICATION_CREDENTIALS: 'key.json' })).toBe('demo-school');
});

test('one emulator is not enough to go without a key', () => {
  const oneEmulator = { ...project, FIRESTORE_EMULATOR_HOST: '127.0.0.1:1' };
  expect(() => projectToAdminister(oneEmulator)).toThrow(/GOOGLE_APPLICATION_CREDENTIALS/);
  expect(projectToAdminister({ ...oneEmulator, FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:2' })).toBe('demo-school');
});
