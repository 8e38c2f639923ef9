import { expect, jest, test } from '@jest/globals';
import { registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { inboxNotifier } from '../../adapters/inboxNotifier';
import { CAST, TEST_PASSWORD } from '../../dev/school/cast';
import { signInAs } from '../../src/services/accounts/signIn';
import { newId } from '../../src/utils/newId';
import { firebase } from './emulated';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn(), BackgroundTaskResult: { Success: 1 } }));
jest.mock('expo-notifications', () => {
  const permission = jest.fn();
  return {
    AndroidImportance: { HIGH: 6 },
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  };
});

const notifier = inboxNotifier(firebase);
const runInBackground = () => jest.mocked(defineTask).mock.lastCall?.[1]({} as never);
const permit = (granted: boolean) =>
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted } as never);

test('a refused permission gives null and starts no background work', async () => {
  permit(false);
  expect(await notifier.register()).toBeNull();
  expect(registerTaskAsync).not.toHaveBeenCalled();
});

test('the background task raises a new inbox item once, and a tap on it opens that item', async () => {
  permit(true);
  await signInAs(firebase, CAST.otherStaff.login, TEST_PASSWORD);
  expect(await notifier.register()).toContain(CAST.otherStaff.id);
  await runInBackground();

  const title = newId();
  await notifier.send(CAST.otherStaff.id, { title, body: 'Rapat pukul 09.00' });
  await runInBackground();
  await runInBackground();
  const raised = jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mock.calls.flat()
    .filter(({ content }) => content.title === title);
  expect(raised).toHaveLength(1);

  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValue({ notification: { request: raised[0] } } as never);
  const handler = jest.fn();
  notifier.onReceive(handler)();
  expect(handler).toHaveBeenCalledWith({ opened: expect.objectContaining({ title }) });
});
