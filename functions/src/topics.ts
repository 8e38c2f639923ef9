import type { commands } from '@rehal/domain/commands';
import type { ServerTopic } from './core/topic';
import { accounts } from './accounts';
import { agenda } from './agenda';
import { announcements } from './announcements';
import { assignments } from './assignments';
import { attendance } from './attendance';
import { calendar } from './calendar';
import { clubs } from './clubs';
import { documents } from './documents';
import { enrolment } from './enrolment';
import { finance } from './finance';
import { grades } from './grades';
import { memorization } from './memorization';
import { notifications } from './notifications';
import { records } from './records';
import { school } from './school';

const topics = [
  accounts,
  agenda,
  announcements,
  assignments,
  attendance,
  calendar,
  clubs,
  documents,
  enrolment,
  finance,
  grades,
  memorization,
  notifications,
  records,
  school,
];

type Whole = Required<ServerTopic<typeof commands>>;

const gather = <Part extends 'handlers' | 'media' | 'layouts'>(part: Part) =>
  Object.assign({}, ...topics.map((topic) => topic[part])) as Whole[Part];

export const handlers = gather('handlers');
export const mediaPolicies = gather('media');
export const documentLayouts = gather('layouts');
export const dailyJobs = topics.flatMap((topic) => topic.daily ?? []);
