import { CAST } from '../../dev/school/cast';
import { inboxOf, newInInbox, unreadOf } from '../../src/services/notifications/queries';
import { MONDAY_MORNING } from '../support/school';
import { EVERYONE, queryRow, STAFF, type AccessTable } from './table';

const user_id = CAST.parent.id;
const notice = { id: 'meeting', user_id, title: 'Rapat wali', body: 'Sabtu pukul 09.00' };

export const notifications: AccessTable = {
  collections: {
    notifications: {
      arrange: (school) =>
        school
          .as('staff')
          .run('sendNotice', notice)
          .then(() => `notice_meeting_${user_id}`),
      allowed: ['parent'],
      writers: ['parent'],
    },
  },
  queries: [
    queryRow(inboxOf, { user_id }, ['parent']),
    queryRow(unreadOf, { user_id, read: false }, ['parent']),
    queryRow(newInInbox, { user_id, created_at: MONDAY_MORNING }, ['parent']),
  ],
  commands: {
    readInbox: { arrange: () => ({ through: MONDAY_MORNING }), allowed: EVERYONE },
    sendNotice: { arrange: () => notice, allowed: STAFF },
  },
};
