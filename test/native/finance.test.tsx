import { expect, jest, test } from '@jest/globals';
import { MEGABYTE } from '@rehal/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { i18n } from '../../src/locales';
import { BankAccounts } from '../../src/screens/finance/BankAccounts';
import { keepPicked } from '../../src/services/files/picking';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('../../src/context/school', () => ({
  ...jest.requireActual<object>('../../src/context/school'),
  useSchool: () => ({ bank_accounts: [{ bank: 'BRI', number: '0123-01-000456 30.7', holder: 'MA Nurul Ilmi' }] }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const PROOF_ADDRESS = { collection: 'payment_proofs', record: 'proof', uploader: 'parent' } as const;
const LARGE_PHOTO = { uri: 'file:///camera.jpg', mimeType: 'image/jpeg', size: 12 * MEGABYTE };

function mockResizedImage(byteCount: number) {
  const outputFile = new File(Paths.cache, 'resized.jpg');
  outputFile.write(new Uint8Array(byteCount));
  const image = { width: 4000, height: 3000, release: jest.fn(), saveAsync: async () => ({ uri: outputFile.uri }) };
  const editor = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(editor as never);
}

test('a proof image that is still over 5 MB after resizing is refused with the limit', async () => {
  mockResizedImage(5 * MEGABYTE + 1);
  await expect(keepPicked(PROOF_ADDRESS, LARGE_PHOTO)).rejects.toMatchObject({
    reason: 'file-too-large',
    facts: { megabytes: 5 },
  });
});

test('a 12 MB proof image is accepted when resizing brings it within the limit', async () => {
  mockResizedImage(300_000);
  expect(await keepPicked(PROOF_ADDRESS, LARGE_PHOTO)).toMatch(/^payment_proofs\/proof\/parent\/\w+\.jpg$/);
});

test('Copy puts the account number on the clipboard without separators', () => {
  render(<BankAccounts />);
  fireEvent.press(screen.getByText(i18n.t('finance:bill.copy')));
  expect(setStringAsync).toHaveBeenCalledWith('012301000456307');
});
