import { monthsTouched, Problem } from '@rehal/domain';
import type { calendarCommands } from '@rehal/domain/calendar/commands';
import { uniq } from 'es-toolkit';
import { readMany } from '../core/database';
import type { Handler, ServerTopic } from '../core/topic';
import { remindOfEvents } from './reminders';

const saveSchoolEvent: Handler<'saveSchoolEvent'> = async (event, { db }) => {
  const class_ids = uniq(event.class_ids);
  const classes = await readMany(class_ids.map((id) => db.ref('classes', id)));
  if (classes.length < class_ids.length) throw new Problem('invalid', {}, 'class_ids');
  await db.ref('events', event.id).set({ ...event, class_ids, months: monthsTouched(event.start, event.end) });
};

const removeSchoolEvent: Handler<'removeSchoolEvent'> = async ({ id }, { db }) => {
  await db.ref('events', id).delete();
};

export const calendar: ServerTopic<typeof calendarCommands> = {
  handlers: { saveSchoolEvent, removeSchoolEvent },
  daily: remindOfEvents,
};
