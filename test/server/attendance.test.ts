import { summarizeAttendance } from '@rehal/domain';
import { list, need, read } from '@rehal/functions/core/database';
import { omit } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { CAST, classId, lessonId, parentId, studentId } from '../../dev/school/cast';
import { everythingStored, expectRefusal, testSchool, type TestSchool } from '../support/school';
import { MONDAY, rosterInput, type RosterChoice } from './attendanceInput';

const AISYAH = studentId(1, 1);

const record = (school: TestSchool, who: string, choice?: RosterChoice, at?: string) =>
  school.as(who, at).run('recordAttendance', rosterInput(school, choice));
const januaryOf = async ({ db }: TestSchool, id: string) =>
  summarizeAttendance(await read(db.ref('attendance_months', `${id}_2027-01`)));

describe("a lesson's roster", () => {
  test('40 students submitted twice at once give 40 records, one item per parent and right summaries', async () => {
    const school = await testSchool({ classSizes: [40, 2, 2] });
    const submit = () => record(school, 'teacher', { away: { 1: 'absent', 2: 'sick' } });
    const [first, second] = await Promise.all([submit(), submit()]);

    expect(second).toEqual(first);
    expect(first).toMatchObject({ revision: 1, tally: { present: 38, sick: 1, permitted: 0, absent: 1 } });
    expect(await list(school.db.all('student_attendance'))).toHaveLength(40);
    expect((await list(school.db.all('notifications'))).map((item) => item.user_id)).toEqual([
      parentId(1, 1),
      parentId(1, 2),
    ]);
    const months = (await list(school.db.all('attendance_months'))).map(summarizeAttendance);
    expect(months.map(({ total }) => total)).toEqual(Array(40).fill(1));
    expect(months.filter(({ rate }) => rate === 100)).toHaveLength(38);
  });

  test('the teacher edits until 23:59:59 in WIB; after that staff do, and the record says who', async () => {
    const school = await testSchool();
    await record(school, 'teacher');
    const lastEdit = { revision: 1, away: { 1: 'sick' } } as const;
    expect(await record(school, 'teacher', lastEdit, '2027-01-11T16:59:59Z')).toMatchObject({ revision: 2 });
    expect(await list(school.db.all('audit_entries'))).toEqual([]);

    const midnight = '2027-01-11T17:00:00Z';
    const correction = { revision: 2, away: { 1: 'permitted' } } as const;
    await expectRefusal(record(school, 'teacher', correction, midnight), 'attendance-locked');
    expect(await record(school, 'teacher', lastEdit, midnight), 'a late retry').toMatchObject({ revision: 2 });

    expect(await record(school, 'staff', correction, midnight)).toMatchObject({ recorded_by_name: CAST.staff.name });
    const [corrected, untouched] = await list(school.db.all('student_attendance'));
    expect(corrected).toMatchObject({ student_id: AISYAH, status: 'permitted', recorded_by: CAST.staff.id });
    expect(untouched).toMatchObject({ status: 'present', recorded_by: CAST.teacher.id });
    expect(await list(school.db.all('audit_entries'))).toMatchObject([
      { by: CAST.staff.id, details: { changes: [{ student_id: AISYAH, from: 'sick', to: 'permitted' }] } },
    ]);
  });

  test('a wrong weekday, a future day, a holiday, a stale edit and a changed roster are refused', async () => {
    const school = await testSchool({ clock: '2027-01-12T01:00:00Z' });
    const holiday = {
      title: 'Libur',
      type: 'holiday',
      start: '2027-01-04',
      end: '2027-01-04',
      class_ids: [],
      months: ['2027-01'],
    };
    await school.firestore.doc('events/holiday').set({ id: 'holiday', ...holiday });
    await record(school, 'staff', { period: 2, away: { 1: 'sick' } });
    const before = await everythingStored(school);
    const monday = rosterInput(school);
    const send = (changes: Partial<typeof monday>) =>
      school.as('staff').run('recordAttendance', { ...monday, ...changes });

    await expectRefusal(send({ date: '2027-01-12' }), 'attendance-wrong-day');
    await expectRefusal(send({ date: '2027-01-18' }), 'future-date');
    await expectRefusal(send({ date: '2027-01-04' }), 'attendance-on-holiday');
    await expectRefusal(send({ session_id: lessonId(1, 1, 2) }), 'stale');
    await expectRefusal(send({ marks: omit(monday.marks, [AISYAH]) }), 'attendance-roster-changed');
    await expectRefusal(send({ marks: { ...monday.marks, [studentId(2, 1)]: 'absent' } }), 'attendance-roster-changed');
    expect(await everythingStored(school)).toEqual(before);
  });

  test('the same subject twice in a day, one missed, gives two records and 50.0', async () => {
    const school = await testSchool();
    await school.db.ref('sessions', lessonId(1, 1, 2)).update({ subject: 'Fikih', teacher_id: CAST.teacher.id });
    await record(school, 'teacher');
    await record(school, 'teacher', { period: 2, away: { 1: 'absent' } });

    expect(await list(school.db.all('student_attendance').where('student_id', '==', AISYAH))).toHaveLength(2);
    expect(await januaryOf(school, AISYAH)).toMatchObject({
      rate: 50.0,
      days: [
        {
          id: MONDAY,
          lessons: [
            { subject: 'Fikih', mark: 'present' },
            { subject: 'Fikih', mark: 'absent' },
          ],
        },
      ],
    });
  });

  test("after a move on 1 February, staff fix a January lesson with January's roster", async () => {
    const school = await testSchool({ clock: '2027-02-03T01:00:00Z' });
    await school.db.ref('students', AISYAH).update({
      class_id: classId(2),
      class_ids: [classId(1), classId(2)],
      class_history: [
        { class_id: classId(1), from: '2026-07-01', to: '2027-01-31' },
        { class_id: classId(2), from: '2027-02-01', to: null },
      ],
    });

    await record(school, 'staff', { away: { 1: 'sick' } });
    expect(await record(school, 'staff', { room: 2 })).not.toHaveProperty(['marks', AISYAH]);
    expect(await list(school.db.all('student_attendance').where('student_id', '==', AISYAH))).toMatchObject([
      { class_id: classId(1), status: 'sick', academic_year: '2026/2027', semester: 2 },
    ]);
    await expectRefusal(record(school, 'staff', { date: '2027-02-01' }), 'attendance-roster-changed');
  });

  test('a mark from a class that a student was wrongly placed in can still be corrected', async () => {
    const school = await testSchool();
    await record(school, 'teacher', { away: { 1: 'absent' } });
    const class_history = [{ class_id: classId(2), from: MONDAY, to: null }];
    await school.db.ref('students', AISYAH).update({ class_id: classId(2), class_ids: [classId(2)], class_history });
    await record(school, 'teacher', { revision: 1 });
    expect(await januaryOf(school, AISYAH)).toMatchObject({ rate: 100 });
  });

  test('a parent has one item per child and day, which a further absence or a correction makes unread', async () => {
    const school = await testSchool();
    async function openInbox() {
      const items = await list(school.db.all('notifications').where('user_id', '==', CAST.parent.id));
      await Promise.all(items.map(({ id }) => school.db.ref('notifications', id).update({ read: true })));
      return items.map(({ body, read }) => ({ body: body.replace('Senin, 11 Januari 2027: ', ''), read }));
    }

    await record(school, 'staff', { period: 2, away: { 1: 'absent' } });
    expect(await openInbox()).toEqual([{ body: 'Matematika 08.30 (Alpa).', read: false }]);
    await record(school, 'teacher', { away: { 1: 'sick' } });
    expect(await openInbox()).toEqual([{ body: 'Fikih 07.00 (Sakit), Matematika 08.30 (Alpa).', read: false }]);

    await record(school, 'teacher', { revision: 1, away: { 1: 'sick', 2: 'absent' } });
    await record(school, 'staff', { period: 3 });
    expect(await openInbox(), 'no news of this child').toMatchObject([{ read: true }]);

    await record(school, 'teacher', { revision: 2 });
    expect(await openInbox()).toEqual([{ body: 'Matematika 08.30 (Alpa).', read: false }]);
    await record(school, 'staff', { period: 2, revision: 1 });
    await record(school, 'staff', { room: 2, away: { 1: 'permitted' } });
    expect(await openInbox()).toEqual([
      { body: 'hadir di semua pelajaran yang tercatat.', read: false },
      { body: 'Akidah Akhlak 07.00 (Izin).', read: false },
    ]);
  });
});

describe("a teacher's check-in", () => {
  const clock = (school: TestSchool, at: string, leaving: string | null) =>
    school.as('teacher', at).run('clockTeacher', { leaving });

  test('with no check-out on Monday, a tap on Tuesday at 06:30 makes a new Tuesday record', async () => {
    const school = await testSchool();
    await clock(school, '2027-01-10T23:45:00Z', null);
    await clock(school, '2027-01-11T23:30:00Z', MONDAY);
    await clock(school, '2027-01-11T23:31:00Z', MONDAY);
    expect(await list(school.db.all('teacher_attendance'))).toMatchObject([
      { date: '2027-01-11', check_in: '2027-01-10T23:45:00.000Z', check_out: null },
      { date: '2027-01-12', check_in: '2027-01-11T23:30:00.000Z', check_out: null },
    ]);
  });

  test('repeated taps keep the first times, and only staff change them', async () => {
    const school = await testSchool();
    await clock(school, '2027-01-10T23:45:10Z', null);
    await clock(school, '2027-01-11T00:15:00Z', null);
    await clock(school, '2027-01-11T07:30:00Z', MONDAY);
    await clock(school, '2027-01-11T17:00:01Z', MONDAY);
    const check_in = '2027-01-10T23:45:10.000Z';
    expect(await list(school.db.all('teacher_attendance'))).toMatchObject([
      { check_in, check_out: '2027-01-11T07:30:00.000Z' },
    ]);

    const correct = (check_out: string) =>
      school
        .as('staff')
        .run('correctCheckIn', { teacher_id: CAST.teacher.id, date: MONDAY, check_in: '06:45', check_out });
    await expectRefusal(correct('06:00'), 'end-before-start');
    await correct('15:00');
    expect(await need(school.db.ref('teacher_attendance', `${CAST.teacher.id}_${MONDAY}`))).toMatchObject({
      check_in,
      check_out: '2027-01-11T08:00:00.000Z',
      corrected_by_name: CAST.staff.name,
    });
  });
});
