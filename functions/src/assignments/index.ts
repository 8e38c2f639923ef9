import type { assignmentsCommands } from '@rehal/domain/assignments/commands';
import { isFamilyOf, worksAtSchool } from '../core/caller';
import type { ServerTopic } from '../core/topic';
import { mayTeach } from '../grades/courses';
import { remindOfWorkDue } from './reminders';
import { assignWork, withdrawAssignment } from './setting';
import { gradeWork, handInWork, ownAssignment } from './submissions';

export const assignments: ServerTopic<typeof assignmentsCommands> = {
  handlers: { assignWork, withdrawAssignment, handInWork, gradeWork },
  daily: remindOfWorkDue,
  media: {
    assignments: {
      mayUpload: (context, assignment) => (assignment ? mayTeach(context, assignment) : worksAtSchool(context.caller)),
      mayRead: () => true,
      pathsOf: ({ attachment_url }) => [attachment_url],
    },
    submissions: {
      async mayUpload(context, _submission, id) {
        const [assignmentId = '', ...studentId] = id.split('_');
        return (await ownAssignment(context, assignmentId, studentId.join('_'))) !== null;
      },
      mayRead: ({ caller }, { student_id, class_id }) =>
        isFamilyOf(caller, student_id) || (caller.roles.includes('teacher') && caller.class_ids.includes(class_id)),
      pathsOf: ({ file_urls }) => file_urls,
    },
  },
};
