import type { z } from 'zod';
import { accountsCommands } from './accounts/commands';
import { agendaCommands } from './agenda/commands';
import { announcementsCommands } from './announcements/commands';
import { assignmentsCommands } from './assignments/commands';
import { attendanceCommands } from './attendance/commands';
import { calendarCommands } from './calendar/commands';
import { clubsCommands } from './clubs/commands';
import { documentsCommands } from './documents/commands';
import { enrolmentCommands } from './enrolment/commands';
import { financeCommands } from './finance/commands';
import { gradesCommands } from './grades/commands';
import { memorizationCommands } from './memorization/commands';
import { notificationsCommands } from './notifications/commands';
import { recordsCommands } from './records/commands';
import { schoolCommands } from './school/commands';

export const commands = {
  ...accountsCommands,
  ...agendaCommands,
  ...announcementsCommands,
  ...assignmentsCommands,
  ...attendanceCommands,
  ...calendarCommands,
  ...clubsCommands,
  ...documentsCommands,
  ...enrolmentCommands,
  ...financeCommands,
  ...gradesCommands,
  ...memorizationCommands,
  ...notificationsCommands,
  ...recordsCommands,
  ...schoolCommands,
};

type Commands = typeof commands;
export type CommandName = keyof Commands;
/** As a form holds it. */
export type CommandInput<Name extends CommandName> = z.input<Commands[Name]['input']>;
/** As the handler gets it. */
export type CheckedInput<Name extends CommandName> = z.output<Commands[Name]['input']>;
export type CommandResult<Name extends CommandName> = Exclude<Commands[Name]['result'], undefined>;
