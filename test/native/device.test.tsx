import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';
import { localMediaStore } from '../../dev/standIns/localMediaStore';
import { ClockField, DayField, Text } from '../../src/components';
import { CrashPage } from '../../src/screens/home/CrashPage';
import { handOver, readBytes } from '../../src/services/files/device';
import { discardFilesIn, localCopyOf, uploadFilesIn } from '../../src/services/files/kept';
import { photosLeftBehind } from '../../src/services/files/photoSources';
import { keepPicked, pickFrom } from '../../src/services/files/picking';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const owner = { collection: 'agenda_entries', record: 'entry', uploader: 'teacher' } as const;
const encoded = Uint8Array.of(255, 216, 255);

function cameraGives(width: number, height: number) {
  const output = new File(Paths.cache, 'encoded.jpg');
  output.write(encoded);
  const image = { width, height, release: jest.fn(), saveAsync: jest.fn(async () => ({ uri: output.uri })) };
  const editor = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(editor as never);
  return { editor, image, output };
}

beforeEach(() => void jest.clearAllMocks());

describe('photos', () => {
  test('an upright HEIC becomes a 1600 px JPEG that outlives the cache folder, and is sent once', async () => {
    const { editor, output } = cameraGives(3000, 4000);
    const path = await keepPicked(owner, { uri: 'file:///camera.heic', mimeType: 'image/heic' });
    expect(editor.resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
    expect(path).toMatch(/^agenda_entries\/entry\/teacher\/\w+\.jpg$/);

    output.delete();
    const media = localMediaStore();
    const upload = jest.spyOn(media, 'upload');
    await uploadFilesIn(media, { photo_urls: [path] });
    await uploadFilesIn(media, { photo_urls: [path] });
    await discardFilesIn(path);
    expect(upload).toHaveBeenCalledTimes(1);
    expect([...(await readBytes(await media.getUrl(path)))]).toEqual([...encoded]);
    expect(await localCopyOf(path)).toBeNull();
  });

  test('a small photo is encoded anew but not enlarged', async () => {
    const { editor, image } = cameraGives(800, 600);
    await keepPicked(owner, { uri: 'file:///small.jpg' });
    expect(editor.resize).not.toHaveBeenCalled();
    expect(image.saveAsync).toHaveBeenCalled();
  });

  test('a denied camera is named and never opened', async () => {
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
    await expect(pickFrom('camera', 1)).rejects.toMatchObject({ reason: 'camera-denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test.each([
    [{ canceled: false, assets: [{ uri: 'file:///left.jpg' }] }, 1],
    [{ code: 'ERR', message: 'lost' }, 0],
    [null, 0],
  ])('after a kill behind the camera, %j gives %i photos', async (pending, count) => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(pending as never);
    expect(await photosLeftBehind()).toHaveLength(count);
  });
});

test('a downloaded file goes to the share sheet', async () => {
  await handOver('RCP-2027-00001.pdf', 'application/pdf', encoded);
  const [uri = '', options] = jest.mocked(shareAsync).mock.lastCall ?? [];
  expect([[...(await readBytes(uri))], options?.mimeType]).toEqual([[...encoded], 'application/pdf']);
});

test.each([
  ['2027-01-12', DayField, '2027-01-11'],
  ['23:30', ClockField, '07:00'],
])('the system picker returns %s in local time', (expected, Field, value) => {
  const onChange = jest.fn();
  render(<Field label="Kapan" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Kapan'));
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 0, 12, 23, 30));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Selesai'));
  expect(onChange).toHaveBeenCalledWith(expected);
});

test('a crash shows a way back', () => {
  const quiet = jest.spyOn(console, 'error').mockReturnValue();
  const Fragile = jest.fn<() => React.ReactNode>(() => {
    throw new Error('broken');
  });
  render(
    <ErrorBoundary FallbackComponent={CrashPage}>
      <Fragile />
    </ErrorBoundary>,
  );
  Fragile.mockReturnValue(<Text>Beranda</Text>);
  fireEvent.press(screen.getByText('Kembali ke aplikasi'));
  expect(screen.queryByText('Beranda')).not.toBeNull();
  quiet.mockRestore();
});
