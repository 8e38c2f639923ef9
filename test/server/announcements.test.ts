import { MEGABYTE } from '@rehal/domain';
import { list, need } from '@rehal/functions/core/database';
import { range } from 'es-toolkit';
import { doc, getDoc } from 'firebase/firestore/lite';
import { expect, test } from 'vitest';
import { announcementInput, publishToEnd } from '../../dev/school/announcements';
import { CAST, classId } from '../../dev/school/cast';
import { writeRecords } from '../../dev/school/people';
import { boardPicture } from '../../dev/school/pictures';
import { clientOf, isPermitted } from '../rules/client';
import { expectRefusal, testSchool, type TestSchool } from '../support/school';

const { id } = announcementInput();
const inboxItems = (school: TestSchool) => list(school.db.all('notifications'));
const holders = async (school: TestSchool) => (await inboxItems(school)).map((item) => item.user_id).sort();

test('an announcement reaches 2,300 inboxes, once each', async () => {
  const school = await testSchool();
  const parent = await need(school.db.ref('users', CAST.parent.id));
  const crowd = range(2301 - school.plan.people.length).map((n) => ({ ...parent, id: `crowd-${n}` }));
  await writeRecords(school, 'users', [...crowd, { ...parent, id: 'left', active: false }]);

  expect(await publishToEnd(school.as('staff'), announcementInput())).toEqual({
    done: 2300,
    total: 2300,
    finished: true,
  });
  await publishToEnd(school.as('staff'), announcementInput());
  const everyone = [...school.plan.people, ...crowd].map((each) => each.id);
  expect(await holders(school)).toEqual(everyone.filter((each) => each !== CAST.staff.id).sort());
});

test('an edit corrects the inboxes without a second alert, and a deletion empties them', async () => {
  const school = await testSchool();
  const publish = (changes: Parameters<typeof announcementInput>[0]) =>
    school.as('staff').run('publishAnnouncement', announcementInput({ class_ids: [classId(3)], ...changes }));
  await publish({ audience_roles: ['parent', 'student'] });
  expect(await holders(school)).toEqual([CAST.parent.id, 'pupil-3-1', 'pupil-3-2', CAST.teacherParent.id]);
  await school.as('parent').run('readInbox', { through: '2027-02-01T00:00:00.000Z' });

  await publish({ revision: 1, title: 'Ralat', audience_roles: ['parent', 'staff'] });
  expect(await inboxItems(school)).toMatchObject([
    { user_id: CAST.parent.id, title: 'Ralat', en: { title: 'Ralat' }, read: true },
    { user_id: CAST.otherStaff.id, title: 'Ralat', read: false },
    { user_id: CAST.teacherParent.id, title: 'Ralat', read: false },
  ]);
  await expectRefusal(publish({ revision: 1, title: 'Dari salinan lama' }), 'stale');

  await school.as('otherStaff').run('withdrawAnnouncement', { id });
  expect(await holders(school)).toEqual([]);
  const parent = clientOf(school, await school.as('parent').token());
  expect((await getDoc(doc(parent, 'announcements', id))).exists()).toBe(false);
  await expectRefusal(publish({ revision: 2 }), 'not-found');
});

test('an edit takes over from a delivery that was cut short', async () => {
  const school = await testSchool();
  const { db } = school;
  await school.as('staff').run('publishAnnouncement', announcementInput());
  const everyone = await holders(school);
  await db.ref('runs', `publishAnnouncement_${id}_1`).update({ finished: false });
  await db.ref('notifications', `announcement_${id}_${CAST.teacher.id}`).delete();

  await school.as('staff').run('publishAnnouncement', announcementInput({ revision: 1, title: 'Ralat' }));
  expect(await holders(school)).toEqual(everyone);
  expect(await list(db.all('runs').where('finished', '==', false))).toEqual([]);
});

test.each([
  ['teachers', announcementInput({ audience_roles: ['teacher'] }), 'teacher'],
  ['another class', announcementInput({ audience_roles: ['student'], class_ids: [classId(2)] }), 'otherStudent'],
])('an announcement for %s, and its attachment, are refused to a student who asks by id', async (_, input, reader) => {
  const school = await testSchool();
  const picture = boardPicture(0, 40, 30);
  const attachment_url = await school.as('staff').upload('announcements', id, picture);
  await school.as('staff').run('publishAnnouncement', { ...input, attachment_url });
  const mayRead = async (who: string) =>
    isPermitted(getDoc(doc(clientOf(school, await school.as(who).token()), 'announcements', id)));

  expect([await mayRead(reader), await mayRead('student')]).toEqual([true, false]);
  expect(picture.equals(await school.as(reader).download(attachment_url))).toBe(true);
  await expectRefusal(school.as('student').download(attachment_url), 'not-authorized');
});

test('an attachment over 10 MB or of another type is refused, naming the limit', async () => {
  const staff = (await testSchool()).as('staff');
  const large = Buffer.concat([Buffer.from('%PDF-1.7\n')], 10 * MEGABYTE + 1);
  const facts = { megabytes: 10 };
  await expect(staff.upload('announcements', id, large, 'pdf')).rejects.toMatchObject({
    reason: 'file-too-large',
    facts,
  });
  await expect(staff.upload('announcements', id, Buffer.from('GIF89a'), 'pdf')).rejects.toMatchObject({
    reason: 'file-type',
    facts,
  });
});
