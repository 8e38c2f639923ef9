import { courseworkEntryId, SCHOOL_ID, type MediaCollection } from '@rehal/domain';
import { list } from '@rehal/functions/core/database';
import type { ServerParts } from '@rehal/functions/core/parts';
import { describe, expect, test } from 'vitest';
import { announcementInput, publishToEnd } from '../../dev/school/announcements';
import { answerInput, assignmentInput } from '../../dev/school/assignments';
import { boardPicture } from '../../dev/school/pictures';
import { expectRefusal, testSchool } from '../support/school';
import { AISYAH, AWARD, CLUB, club_id, foundClub, meetingOn, termNow } from './clubsSetup';

const PICTURE = boardPicture(1, 40, 30);

async function setUpFiles(parts?: Partial<ServerParts>) {
  const school = await testSchool({ parts });
  return {
    school,
    staff: school.as('staff'),
    uploadFile: (collection: MediaCollection, recordId: string, uploader = 'staff') =>
      school.as(uploader).upload(collection, recordId, PICTURE),
    isStored: async (path: string) => (await school.server.parts.blobs.get(path)) !== null,
  };
}

describe("an announcement's attachment", () => {
  async function setUpAnnouncement(parts?: Partial<ServerParts>) {
    const files = await setUpFiles(parts);
    const { id } = announcementInput();
    const path = await files.uploadFile('announcements', id);
    await publishToEnd(files.staff, announcementInput({ attachment_url: path }));
    return { ...files, path, deleteAnnouncement: () => files.staff.run('withdrawAnnouncement', { id }) };
  }

  test('is removed with the announcement', async () => {
    const { school, path, deleteAnnouncement, isStored } = await setUpAnnouncement();
    await deleteAnnouncement();
    expect(await isStored(path)).toBe(false);
    expect(await list(school.db.all('media_files'))).toEqual([]);
  });

  test('is removed when an edit drops it', async () => {
    const { staff, path, isStored } = await setUpAnnouncement();
    await publishToEnd(staff, announcementInput({ revision: 1 }));
    expect(await isStored(path)).toBe(false);
  });

  test('is kept when the edit is refused', async () => {
    const { staff, path, isStored } = await setUpAnnouncement();
    await expectRefusal(publishToEnd(staff, announcementInput({ revision: 7 })), 'stale');
    expect(await isStored(path)).toBe(true);
  });

  test.each([
    ['fails', () => Promise.reject(new Error('The blob store is down in this test'))],
    ['never responds', () => new Promise<void>(() => undefined)],
  ])('does not fail the command when its removal %s', async (_outcome, remove) => {
    const blobs = { put: () => Promise.resolve(), get: () => Promise.resolve(null), remove };
    const { school, deleteAnnouncement } = await setUpAnnouncement({ blobs });
    await deleteAnnouncement();
    expect(await list(school.db.all('announcements'))).toEqual([]);
  });
});

describe("a submission's file", () => {
  async function setUpSubmission() {
    const files = await setUpFiles();
    const { school, staff, uploadFile } = files;
    await staff.run('saveAssignment', assignmentInput(school));
    const submitAnswer = (revision: number, file_urls: string[]) =>
      school.as('student').run('submitAnswer', answerInput({ revision, file_urls }));
    const uploadAnswerFile = () => uploadFile('submissions', courseworkEntryId('zakat', AISYAH), 'student');
    const paths = await Promise.all([uploadAnswerFile(), uploadAnswerFile()]);
    await submitAnswer(0, paths);
    return { ...files, paths, submitAnswer };
  }

  test('is removed only if the resubmission drops it', async () => {
    const { paths, submitAnswer, isStored } = await setUpSubmission();
    await submitAnswer(1, [paths[0]]);
    expect(await Promise.all(paths.map(isStored))).toEqual([true, false]);
  });

  test('is removed with the assignment', async () => {
    const { staff, paths, isStored } = await setUpSubmission();
    await staff.run('deleteAssignment', { id: 'zakat', confirmed_submission_count: 1 });
    expect(await Promise.all(paths.map(isStored))).toEqual([false, false]);
  });

  test('is kept if an earlier audit entry references it', async () => {
    const { staff, paths, submitAnswer, isStored } = await setUpSubmission();
    const correction = answerInput({ revision: 1, text: 'Ralat', file_urls: paths });
    await staff.run('correctAnswer', { ...correction, submitted_day: '2027-01-11', submitted_time: '07:00' });
    await submitAnswer(2, []);
    expect(await Promise.all(paths.map(isStored))).toEqual([true, true]);
  });
});

test("a club's picture is removed with the club", async () => {
  const { staff, uploadFile, isStored } = await setUpFiles();
  const picture_url = await uploadFile('clubs', club_id);
  await staff.run('saveClub', { ...CLUB, picture_url });
  await staff.run('removeClub', { id: club_id });
  expect(await isStored(picture_url)).toBe(false);
});

test("a club meeting's photo is removed when an edit drops it", async () => {
  const { school, staff, uploadFile, isStored } = await setUpFiles();
  await foundClub(school);
  const meeting = meetingOn(school.today());
  const path = await uploadFile('club_meetings', meeting.id);
  await staff.run('saveClubMeeting', { ...meeting, photo_urls: [path] });
  await staff.run('saveClubMeeting', { ...meeting, revision: 1 });
  expect(await isStored(path)).toBe(false);
});

test("an achievement's certificate is removed with the achievement", async () => {
  const { school, staff, uploadFile, isStored } = await setUpFiles();
  await foundClub(school);
  const certificate_url = await uploadFile('club_achievements', AWARD.id);
  await staff.run('saveClubAchievement', { ...AWARD, certificate_url });
  await staff.run('removeClubAchievement', { id: AWARD.id, club_id });
  expect(await isStored(certificate_url)).toBe(false);
});

test("a student's portrait is removed when it is cleared", async () => {
  const { staff, uploadFile, isStored } = await setUpFiles();
  const photo_url = await uploadFile('students', AISYAH);
  await staff.run('saveStudentPortrait', { student_id: AISYAH, photo_url });
  await staff.run('saveStudentPortrait', { student_id: AISYAH, photo_url: null });
  expect(await isStored(photo_url)).toBe(false);
});

test('a former logo that an issued document references cannot be removed', async () => {
  const { school, staff, uploadFile, isStored } = await setUpFiles();
  const logo_url = await uploadFile('school', SCHOOL_ID);
  await staff.run('editSchool', { logo_url });
  await staff.run('issueHifzReport', { student_id: AISYAH, ...termNow(school) });
  await staff.run('editSchool', { logo_url: null });
  await expectRefusal(school.server.media.remove(await staff.token(), logo_url), 'file-in-use');
  expect(await isStored(logo_url)).toBe(true);
});
