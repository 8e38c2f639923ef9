import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { App } from '../../App';
import { CAST, TEST_PASSWORD } from '../../dev/school/cast';
import { localMediaStore } from '../../dev/standIns/localMediaStore';
import { memoryNotifier } from '../../dev/standIns/memoryNotifier';
import { openToast } from '../../src/components/overlays';
import type { AttendanceRoutes } from '../../src/screens/attendance/routes';
import { savedTour } from '../support/stack';
import { firebase } from './emulated';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

// Emulator responses update state outside act(). Suppress only that warning.
const logError = console.error;
jest.spyOn(console, 'error').mockImplementation((...args) => {
  if (!String(args[0]).includes('act(')) logError(...args);
});

configure({ asyncUtilTimeout: 40_000 });

const MATERIAL = 'Nisab emas 85 gram';
const PHOTO_LOST_MESSAGE = /Tulisan Anda aman; ambil fotonya sekali lagi/;
const PICKER_RESULT: ImagePicker.ImagePickerSuccessResult = {
  canceled: false,
  assets: [{ uri: 'file:///photo.jpg', width: 800, height: 600 }],
};
const imagePicker = jest.mocked(ImagePicker);

function mockImageEncoder() {
  const outputFile = new File(Paths.cache, 'encoded.jpg');
  outputFile.write(Uint8Array.of(255, 216, 255));
  const image = { width: 800, height: 600, release: jest.fn(), saveAsync: async () => ({ uri: outputFile.uri }) };
  const context = { renderAsync: async () => image, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
}

function mockCameraPermission(permission: { granted: boolean }) {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue(permission as ImagePicker.CameraPermissionResponse);
}

/** Each launch gets a new `services` object, so drafts are loaded from AsyncStorage and not from memory. */
function launchApp() {
  render(<App services={{ firebase, media: localMediaStore(), notifier: memoryNotifier() }} />);
}

async function signInAsTeacher() {
  fireEvent.changeText(await screen.findByLabelText('Nomor induk, nomor HP, atau email'), CAST.teacher.login);
  fireEvent.changeText(screen.getByLabelText('Kata sandi'), TEST_PASSWORD);
  fireEvent.press(screen.getByText('Masuk'));
  await screen.findByText('Beranda');
}

/** The session and date come from the seed data, not from the system clock. That lesson has no agenda entry. */
async function openAgendaForm() {
  const rosterLink = savedTour().find(({ name }) => name === 'LessonRoster');
  const { session, date } = rosterLink?.params as AttendanceRoutes['LessonRoster'];
  const urlListener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  await act(async () => urlListener?.({ url: `rehal://agenda/${session}/${date}` }));
}

// getByRole skips the alert's container, which is not an accessibility element itself.
const findAlert = () => waitFor(() => screen.UNSAFE_getByProps({ role: 'alert' }));

async function killAppWithCameraOpen() {
  mockCameraPermission({ granted: true });
  imagePicker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
  fireEvent.press(screen.getByText('Kamera'));
  await waitFor(() => expect(imagePicker.launchCameraAsync).toHaveBeenCalled());
  screen.unmount();
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  // The toast is module state, so it would carry over from the previous test.
  openToast.set(null);
  mockImageEncoder();
  launchApp();
  await signInAsTeacher();
  await openAgendaForm();
  fireEvent.changeText(await screen.findByLabelText('Materi'), MATERIAL);
});

describe('when the camera permission is denied', () => {
  beforeEach(() => {
    mockCameraPermission({ granted: false });
    fireEvent.press(screen.getByText('Kamera'));
  });

  test('the form shows the reason instead of launching the camera', async () => {
    expect(await screen.findByText(/belum diizinkan memakai kamera/)).toBeTruthy();
    expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("the error's action adds a photo from the gallery", async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);

    fireEvent.press(within(await findAlert()).getByText('Galeri'));

    expect(await screen.findByRole('button', { name: 'Foto 1' })).toBeTruthy();
  });
});

describe('when the app is killed with the camera open', () => {
  beforeEach(killAppWithCameraOpen);

  test('the next launch opens the draft with its text', async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue(null);

    launchApp();

    expect((await screen.findByLabelText('Materi')).props.value).toBe(MATERIAL);
  });

  test('a pending picker result is added to the draft', async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

    launchApp();

    expect(await screen.findByRole('button', { name: 'Foto 1' })).toBeTruthy();
    expect(screen.queryByText(PHOTO_LOST_MESSAGE)).toBeNull();
  });

  test('with no pending picker result, the form asks to retake the photo', async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue(null);

    launchApp();

    expect(within(await findAlert()).getByText(PHOTO_LOST_MESSAGE)).toBeTruthy();
  });
});
