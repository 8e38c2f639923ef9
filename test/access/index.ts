import { accounts } from './accounts';
import { agenda } from './agenda';
import { announcements } from './announcements';
import { assignments } from './assignments';
import { attendance } from './attendance';
import { calendar } from './calendar';
import { clubs } from './clubs';
import { core } from './core';
import { documents } from './documents';
import { enrolment } from './enrolment';
import { finance } from './finance';
import { grades } from './grades';
import { memorization } from './memorization';
import { notifications } from './notifications';
import { records } from './records';
import { school } from './school';

/** Who may do what. The rules, command and media suites each try every row as every caller. */
export const tables = [
  accounts,
  agenda,
  announcements,
  assignments,
  attendance,
  calendar,
  clubs,
  core,
  documents,
  enrolment,
  finance,
  grades,
  memorization,
  notifications,
  records,
  school,
];
