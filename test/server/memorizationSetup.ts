import type { AyahRange, CommandInput } from '@rehal/domain';
import { CAST, classId, studentId } from '../../dev/school/cast';
import type { School } from '../../dev/school/connect';

export const AISYAH = studentId(1, 1);

export const CIRCLE: CommandInput<'saveCircle'> = {
  id: 'ashim',
  revision: 0,
  name: 'Halaqah Ashim',
  teacher_ids: [CAST.teacher.id],
  class_id: classId(1),
};

export const formCircle = (school: School, changes: Partial<typeof CIRCLE> = {}) =>
  school.as('staff').run('saveCircle', { ...CIRCLE, ...changes });

export const mulk = (from: number, to: number): AyahRange[] => [{ from: [67, from], to: [67, to] }];
export const JUZ_30: AyahRange[] = [{ from: [78, 1], to: [114, 6] }];

export type RecitalInput = CommandInput<'saveRecital'>;

export const recitalInput = (school: School, changes: Partial<RecitalInput> = {}): RecitalInput => ({
  id: 'first',
  revision: 0,
  student_id: AISYAH,
  date: school.today(),
  kind: 'ziyadah',
  material_id: null,
  ranges: mulk(1, 10),
  items: [],
  grade: 'A',
  note: '',
  examiner: 'Ust. Zainal',
  score: null,
  ...changes,
});

export const recite = (school: School, changes: Partial<RecitalInput> = {}, who = 'teacher') =>
  school.as(who).run('saveRecital', recitalInput(school, changes));
