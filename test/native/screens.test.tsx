import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { httpMediaStore } from '../../adapters/httpMediaStore';
import { App } from '../../App';
import { CAST, TEST_PASSWORD, type CastName } from '../../dev/school/cast';
import { memoryNotifier } from '../../dev/standIns/memoryNotifier';
import { savedTour } from '../support/stack';
import { BROKEN_SCREEN } from '../tour/stop';
import { firebase } from './emulated';

const PATIENTLY = { timeout: 40_000, interval: 30 };
const links = savedTour();

const services = { firebase, media: httpMediaStore(firebase), notifier: memoryNotifier() };

const complaints: string[] = [];
// Real replies arrive whenever they like, so React's reminder about act() is noise here.
jest
  .spyOn(console, 'error')
  .mockImplementation((...words) => String(words[0]).includes('act(') || complaints.push(words.join(' ')));

beforeEach(() => AsyncStorage.clear());

interface Drawn {
  type: string;
  props: { 'aria-busy'?: boolean; 'aria-hidden'?: boolean };
  children: (Drawn | string)[] | null;
}

/** What is in front. `stray` is text outside a Text, which a browser shows and a phone cannot. */
function look() {
  const seen = { words: [] as string[], stray: [] as string[], isLoading: false };
  function visit({ type, props, children }: Drawn) {
    if (props['aria-hidden']) return;
    seen.isLoading ||= Boolean(props['aria-busy']);
    for (const child of children ?? []) {
      if (typeof child !== 'string') visit(child);
      else (type === 'Text' ? seen.words : seen.stray).push(child);
    }
  }
  ([screen.toJSON()].flat() as Drawn[]).forEach(visit);
  return seen;
}

async function signIn(who: CastName) {
  render(<App services={services} />);
  fireEvent.changeText(
    await screen.findByLabelText('Nomor induk, nomor HP, atau email', {}, PATIENTLY),
    CAST[who].login,
  );
  fireEvent.changeText(screen.getByLabelText('Kata sandi'), TEST_PASSWORD);
  fireEvent.press(screen.getByText('Masuk'));
  await waitFor(
    () => expect(look()).toMatchObject({ words: expect.arrayContaining(['Beranda']), isLoading: false }),
    PATIENTLY,
  );
}

async function follow(path: string) {
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  await act(async () => listener?.({ url: `rehal://${path}` }));
  await waitFor(() => expect(look().isLoading).toBe(false), PATIENTLY);
}

test.each([...new Set(links.map((link) => link.who))])('every screen of %s opens from its link', async (who) => {
  await signIn(who);
  for (const { name, path } of links.filter((link) => link.who === who)) {
    await follow(path);
    const { words, stray } = look();
    const broken = words.some((word) => BROKEN_SCREEN.test(word)) ? words : [];
    expect({ name, stray, broken, complaints: complaints.splice(0) }).toEqual({
      name,
      stray: [],
      broken: [],
      complaints: [],
    });
    expect([name, words.includes('Beranda')]).toEqual([name, name.endsWith('Tab')]);
    if (!name.endsWith('Tab')) await act(async () => fireEvent.press(screen.getByLabelText('Kembali')));
  }
});
