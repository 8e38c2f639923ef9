import type { schoolCommands } from '@rehal/domain/school/commands';
import type { ServerTopic } from '../core/topic';
import { archiveClassroom, editClassroom, saveClassroom } from './classes';
import { beginYear } from './newYear';
import { switchSemester } from './semesters';
import { dropSubject, editSchool, logoPolicy, saveSubject } from './settings';
import { editStudent, moveStudent, registerStudent, releaseStudent } from './students';
import { endLesson, placeLesson } from './timetable';
import { getYearCensus } from './yearCensus';

export const school: ServerTopic<typeof schoolCommands> = {
  handlers: {
    editSchool,
    saveSubject,
    dropSubject,
    saveClassroom,
    editClassroom,
    archiveClassroom,
    placeLesson,
    endLesson,
    registerStudent,
    editStudent,
    moveStudent,
    releaseStudent,
    switchSemester,
    getYearCensus,
    beginYear,
  },
  media: { school: logoPolicy },
};
