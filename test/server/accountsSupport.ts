import type { CommandInput } from '@rehal/domain';
import { need } from '@rehal/functions/core/database';
import { classId } from '../../dev/school/cast';
import type { School } from '../../dev/school/connect';

export const accountOf = ({ db }: School, id: string) => need(db.ref('users', id));

export const addressOf = async ({ server }: School, identifier: string) =>
  ((await server.signInHelp('office', { ask: 'address', identifier })) as { email: string }).email;

/** The emulator's "hash" ends in the password itself. */
export const passwordOf = async ({ auth }: School, id: string) =>
  (await auth.getUser(id)).passwordHash?.split('password=')[1];

export const newStudent: CommandInput<'registerStudent'> = {
  id: 'zaid',
  name: 'Zaid Abdullah',
  nis: '00123',
  nisn: '',
  gender: 'L',
  birth_place: '',
  birth_date: '',
  address: '',
  class_id: classId(1),
  from: '2027-01-11',
  parent: { kind: 'new', name: 'Haris', login_id: '0800-0000-9999' },
};
