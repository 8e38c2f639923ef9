import type { TopicRoutes } from '../../src/navigation/routes';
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
import { records } from './records';
import { school } from './school';
import type { Tour } from './stop';

/** Every screen, for the accessibility walk, the phone presets and the benchmark. */
export const TOUR: Tour<TopicRoutes> = {
  ...accounts,
  ...agenda,
  ...announcements,
  ...assignments,
  ...attendance,
  ...calendar,
  ...clubs,
  ...documents,
  ...enrolment,
  ...finance,
  ...grades,
  ...memorization,
  ...records,
  ...school,
};
