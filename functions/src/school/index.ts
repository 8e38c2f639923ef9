import type { schoolCommands } from '@rehal/domain/school/commands';
import type { ServerTopic } from '../core/topic';
import { archiveClassroom, saveClassroom } from './classes';
import { beginYear } from './newYear';
import { switchSemester } from './semesters';
import { dropSubject, editSchool, logoPolicy, saveSubject } from './settings';
import { editStudent, moveStudent, registerStudent, releaseStudent } from './students';
import { endLesson, placeLesson } from './timetable';

export const school: ServerTopic<typeof schoolCommands> = {
  handlers: {
    editSchool,
    saveSubject,
    dropSubject,
    saveClassroom,
    archiveClassroom,
    placeLesson,
    endLesson,
    registerStudent,
    editStudent,
    moveStudent,
    releaseStudent,
    switchSemester,
    beginYear,
  },
  media: { school: logoPolicy },
};
