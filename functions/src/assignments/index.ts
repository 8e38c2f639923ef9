import type { assignmentsCommands } from '@rehal/domain/assignments/commands';
import { isFamilyOf, worksAtSchool } from '../core/caller';
import type { ServerTopic } from '../core/topic';
import { mayTeach } from '../grades/courses';
import { deleteAssignment, saveAssignment } from './assignments';
import { correctAnswer, deleteAnswer } from './corrections';
import { remindOfWorkDue } from './reminders';
import { findOwnAssignment, gradeAnswer, submitAnswer } from './submissions';

export const assignments: ServerTopic<typeof assignmentsCommands> = {
  handlers: { saveAssignment, deleteAssignment, submitAnswer, gradeAnswer, correctAnswer, deleteAnswer },
  daily: remindOfWorkDue,
  media: {
    assignments: {
      mayUpload: (context, assignment) => (assignment ? mayTeach(context, assignment) : worksAtSchool(context.caller)),
      mayRead: () => true,
      pathsOf: ({ attachment_url }) => [attachment_url],
    },
    submissions: {
      async mayUpload(context, _submission, id) {
        if (context.isStaff) return true;
        const [assignmentId = '', ...studentId] = id.split('_');
        return (await findOwnAssignment(context, assignmentId, studentId.join('_'))) !== null;
      },
      mayRead: ({ caller }, { student_id, class_id }) =>
        isFamilyOf(caller, student_id) || (caller.roles.includes('teacher') && caller.class_ids.includes(class_id)),
      pathsOf: ({ file_urls }) => file_urls,
    },
  },
};
