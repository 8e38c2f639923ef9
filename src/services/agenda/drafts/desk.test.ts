import { agendaSlotOf, type AgendaContent } from '@rehal/domain';
import { expect, test } from 'vitest';
import { agendaPhone, type AgendaPhone, type Step } from '../../../../test/support/agendaPhone';
import { FIQH_LESSON } from '../../../../test/support/agendaServer';
import { isOldDraft, rivalOf } from './draft';
import { listAgenda } from './listing';

const MONDAY = '2027-01-11';
const ID = 'fiqh_2027-01-11';

async function done<T>(phone: AgendaPhone, work: Promise<T>): Promise<T> {
  const [result] = await Promise.all([work, phone.run()]);
  return result;
}
const write = (phone: AgendaPhone, content: Partial<AgendaContent>) => done(phone, phone.change(MONDAY, content));
const submit = (phone: AgendaPhone) => done(phone, phone.desk.submit(ID));

function found<T>(value: T | null | undefined): T {
  expect(value).toBeTruthy();
  return value as T;
}

/** Starts a submit and holds it at the first call that matches. */
async function submitUpTo(phone: AgendaPhone, matches: (step: Step) => boolean) {
  void phone.desk.submit(ID);
  return found(await phone.run(matches));
}
const theWrite = ({ kind }: Step) => kind === 'write';

test('a kill in mid-upload reopens as failed, and Retry sends only the photos that were left', async () => {
  const phone = await agendaPhone();
  const photo_urls = [phone.takePhoto(MONDAY), phone.takePhoto(MONDAY), phone.takePhoto(MONDAY)];
  await write(phone, { topic: ' Zakat ', photo_urls });
  await submitUpTo(phone, ({ kind, about }) => kind === 'upload' && about === photo_urls[1]);
  await phone.killAndReopen();
  expect(phone.draftOn(MONDAY)).toMatchObject({ status: 'failed', error: { reason: 'agenda-interrupted' } });

  expect(await submit(phone)).toBe('submitted');
  expect(phone.server.uploads).toEqual(photo_urls);
  expect(phone.server.entries.get(ID)).toMatchObject({ topic: 'Zakat', photo_urls, revision: 1 });
  expect([phone.store.rows.size, phone.files.size]).toEqual([0, 0]);
});

test('Retry after a lost reply changes nothing on the server', async () => {
  const phone = await agendaPhone();
  await write(phone, { topic: 'Zakat' });
  await phone.end(await submitUpTo(phone, theWrite), 'reply-lost');
  const afterFirst = phone.server.entries.get(ID);
  expect(phone.draftOn(MONDAY)?.status).toBe('failed');
  expect(await submit(phone)).toBe('submitted');
  expect(phone.server.entries.get(ID)).toEqual(afterFirst);
});

test('an edit made while the entry is on its way stays as a draft', async () => {
  const phone = await agendaPhone();
  await write(phone, { topic: 'Zakat' });
  await submitUpTo(phone, theWrite);
  await write(phone, { notes: 'Bawa kalkulator' });
  expect(phone.draftOn(MONDAY)).toMatchObject({ status: 'draft', entry: { notes: 'Bawa kalkulator' } });
  await submit(phone);
  expect(phone.server.entries.get(ID)).toMatchObject({ notes: 'Bawa kalkulator', revision: 2 });
});

test('two phones make one entry, and the second replaces it only once its teacher has seen the first', async () => {
  const first = await agendaPhone();
  const second = await agendaPhone(first.server);
  await write(first, { topic: 'Dari ponsel' });
  await write(second, { topic: 'Dari laptop' });
  await submit(first);
  const stored = found(first.server.entries.get(ID));
  expect(rivalOf(found(second.draftOn(MONDAY)), stored)).toBe(stored);

  expect([await submit(second), await submit(second)]).toEqual(['failed', 'failed']);
  expect(second.draftOn(MONDAY)).toMatchObject({
    error: { reason: 'stale' },
    rival: stored,
    entry: { topic: 'Dari laptop' },
  });
  expect(first.server.entries.get(ID)).toBe(stored);

  expect(await done(second, second.desk.overrule(stored))).toBe('submitted');
  expect([...first.server.entries.values()]).toMatchObject([{ topic: 'Dari laptop', revision: 2 }]);
});

test('a draft follows a lesson that was renamed, and says so when the lesson went to another teacher', async () => {
  const phone = await agendaPhone();
  await write(phone, { topic: 'Zakat' });
  phone.server.lesson = { ...FIQH_LESSON, teacher_id: 'halimah' };
  await submit(phone);
  expect(phone.draftOn(MONDAY)?.error?.reason).toBe('agenda-lesson-gone');

  phone.server.lesson = { ...FIQH_LESSON, class_name: 'X-A', start: '07:15' };
  expect(await submit(phone)).toBe('submitted');
  expect(phone.server.entries.get(ID)).toMatchObject({ class_name: 'X-A', taught_at: '2027-01-11T07:15' });
});

test('a photo upload for a reassigned lesson fails with agenda-lesson-gone', async () => {
  const phone = await agendaPhone();
  await write(phone, { topic: 'Zakat', photo_urls: [phone.takePhoto(MONDAY)] });
  phone.server.lesson = { ...FIQH_LESSON, teacher_id: 'halimah' };
  await submit(phone);
  expect(phone.draftOn(MONDAY)?.error?.reason).toBe('agenda-lesson-gone');
});

test('a draft begun under the wrong lesson moves with its photos', async () => {
  const phone = await agendaPhone();
  await write(phone, { topic: 'Zakat', photo_urls: [phone.takePhoto(MONDAY)] });
  await phone.end(await submitUpTo(phone, theWrite), 'dropped');
  const slot = agendaSlotOf(FIQH_LESSON, '2027-01-04');
  await done(phone, phone.desk.move(ID, slot));
  await phone.killAndReopen();
  expect(Object.keys(phone.state().drafts)).toEqual([slot.id]);
  const pickedBeforeTheMove = phone.takePhoto(MONDAY);
  await done(
    phone,
    phone.change(slot.date, { photo_urls: [...phone.shownOn(slot.date).photo_urls, pickedBeforeTheMove] }),
  );

  await done(phone, phone.desk.submit(slot.id));
  expect(phone.server.uploads.at(-1)).toContain(`/${slot.id}/`);
  expect([...phone.server.entries.values()]).toMatchObject([{ ...slot, photo_urls: phone.server.uploads.slice(-2) }]);
});

test('a full device is reported, and the draft can still be sent', async () => {
  const phone = await agendaPhone();
  phone.store.fill();
  await expect(write(phone, { topic: 'Zakat' })).rejects.toMatchObject({ reason: 'device-full' });
  expect(phone.state().unsaved).toEqual([ID]);
  expect(await submit(phone)).toBe('submitted');
  expect(phone.state().unsaved).toEqual([]);
});

test('a paste that Android could never read back is refused, and the longest one kept is readable', async () => {
  const phone = await agendaPhone();
  const longest = '\u0001'.repeat(50_000);
  await write(phone, { topic: longest, material: longest, notes: longest });
  await expect(write(phone, { material: 'x'.repeat(3_000_000) })).rejects.toMatchObject({
    reason: 'too-long',
    facts: { max: 5000 },
  });
  await phone.killAndReopen();
  expect(phone.shownOn(MONDAY).material).toBe(longest);
});

test('a discarded or emptied draft leaves nothing on the device', async () => {
  const phone = await agendaPhone();
  await write(phone, { photo_urls: [phone.takePhoto(MONDAY)] });
  await done(phone, phone.desk.discard(ID));
  await write(phone, { topic: 'Z' });
  await write(phone, { topic: '' });
  expect([phone.store.rows.size, phone.files.size]).toEqual([0, 0]);
  expect(listAgenda(Object.values(phone.state().drafts), [])).toEqual([]);
});

test('a draft is old after 14 days', async () => {
  const phone = await agendaPhone();
  await write(phone, { topic: 'Zakat' });
  const draft = found(phone.draftOn(MONDAY));
  expect(isOldDraft(draft, new Date('2027-01-25T02:00:00Z'))).toBe(false);
  expect(isOldDraft(draft, new Date('2027-01-25T02:00:01Z'))).toBe(true);
});

test('the list shows a lesson once, in its newest version', async () => {
  const phone = await agendaPhone();
  await write(phone, { topic: 'Zakat' });
  await submit(phone);
  const first = found(phone.server.entries.get(ID));
  const listed = (read: typeof first) =>
    listAgenda(Object.values(phone.state().drafts), [read]).map(({ status, entry }) => [status, entry.topic]);

  await write(phone, { topic: 'Zakat mal' });
  expect(listed(first)).toEqual([['draft', 'Zakat mal']]);
  await submit(phone);
  expect(listed(first)).toEqual([['submitted', 'Zakat mal']]);
  expect(listed({ ...first, topic: 'Zakat fitrah', revision: 3 })).toEqual([['submitted', 'Zakat fitrah']]);
});
