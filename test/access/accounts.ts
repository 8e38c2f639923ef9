import { CAST, studentId } from '../../dev/school/cast';
import * as queries from '../../src/services/accounts/queries';
import { EVERYONE, queryRow, STAFF, type AccessTable } from './table';

export const accounts: AccessTable = {
  collections: {
    users: { arrange: () => CAST.parent.id, allowed: ['staff', 'parent'] },
    login_ids: { arrange: () => CAST.parent.login, allowed: [] },
  },
  queries: [
    queryRow(queries.activeWithRole, { roles: 'teacher', active: true }, STAFF),
    queryRow(queries.everyAccount, {}, STAFF),
    queryRow(queries.accountsWithRole, { roles: 'parent' }, STAFF),
    queryRow(queries.accountsMatching, { search_keys: 'abdul' }, STAFF),
    queryRow(queries.accountsOfFamily, { student_ids: studentId(1, 1) }, STAFF),
    queryRow(queries.oneWithRole, { roles: 'teacher' }, STAFF),
  ],
  commands: {
    choosePassword: { arrange: () => ({ password: 'rahasia baru' }), allowed: EVERYONE },
    openAccount: {
      arrange: () => ({
        id: 'new',
        name: 'Umar',
        roles: ['staff'],
        login_id: '1009',
        other_login_id: '',
        contact_email: '',
      }),
      allowed: STAFF,
    },
    editAccount: {
      arrange: () => ({ id: CAST.teacher.id, name: 'Ahmad', roles: ['teacher', 'staff'] }),
      allowed: STAFF,
    },
    setParentLink: {
      arrange: () => ({ student_id: studentId(1, 1), parent_id: CAST.otherTeacher.id, linked: true }),
      allowed: STAFF,
    },
    issuePassword: { arrange: () => ({ user_id: CAST.student.id }), allowed: STAFF },
  },
};
