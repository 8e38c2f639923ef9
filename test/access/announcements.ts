import { announcementInput } from '../../dev/school/announcements';
import { classId } from '../../dev/school/cast';
import { boardPicture } from '../../dev/school/pictures';
import {
  announcementsFor,
  everyAnnouncement,
  newestAnnouncements,
  newestAnnouncementsFor,
} from '../../src/services/announcements/queries';
import type { TestSchool } from '../support/school';
import { queryRow, STAFF, type AccessTable } from './table';

const forOneClass = announcementInput({ audience_roles: ['teacher', 'parent'], class_ids: [classId(1)] });
const { id } = forOneClass;
const AUDIENCE = ['staff', 'teacher', 'parent'] as const;

async function publish(school: TestSchool) {
  const attachment_url = await school.as('staff').upload('announcements', id, boardPicture(0, 40, 30));
  await school.as('staff').run('publishAnnouncement', { ...forOneClass, attachment_url });
  return attachment_url;
}

export const announcements: AccessTable = {
  collections: { announcements: { arrange: (school) => publish(school).then(() => id), allowed: AUDIENCE } },
  queries: [
    queryRow(everyAnnouncement, {}, STAFF),
    queryRow(newestAnnouncements, {}, STAFF),
    queryRow(announcementsFor, { audience_keys: ['parent:all', `parent:${classId(1)}`] }, ['staff', 'parent']),
    queryRow(announcementsFor, { audience_keys: ['student:all', 'teacher:all'] }, STAFF),
    queryRow(newestAnnouncementsFor, { audience_keys: ['student:all', `student:${classId(1)}`] }, ['staff', 'student']),
  ],
  commands: {
    publishAnnouncement: { arrange: () => forOneClass, allowed: STAFF },
    withdrawAnnouncement: { arrange: (school) => publish(school).then(() => ({ id })), allowed: STAFF },
  },
  media: { announcements: { arrange: publish, uploaders: STAFF, readers: AUDIENCE } },
};
