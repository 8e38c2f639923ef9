import type { EnrolmentRoutes } from '../../src/screens/enrolment/routes';
import type { Tour } from './stop';

export const enrolment: Tour<EnrolmentRoutes> = { ImportStudents: { as: ['staff'] }, SignInSlips: { as: ['staff'] } };
