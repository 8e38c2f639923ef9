import {
  audienceKeys,
  EVERY_ROLE,
  eventReaches,
  fullDayText,
  plusDays,
  type Day,
  type SchoolEvent,
} from '@rehal/domain';
import { chunk } from 'es-toolkit';
import { list, listAmong } from '../core/database';
import type { DailyJob } from '../core/topic';
import { notifyOnce, type Notice } from '../notifications/notify';

const INBOXES_PER_BATCH = 400;

function reminderOf(day: Day, events: SchoolEvent[]): Notice {
  const titles = events.map(({ title }) => title).join(', ');
  return {
    key: `events_${day}`,
    target: { type: 'calendar_day', id: day },
    words: {
      id: { title: `Besok: ${titles}`, body: fullDayText(day, 'id') },
      en: { title: `Tomorrow: ${titles}`, body: fullDayText(day, 'en') },
    },
  };
}

/** One item names all of a person's events that begin tomorrow, since each item for the whole school is thousands of writes. */
export const remindOfEvents: DailyJob = async (context) => {
  const { db, today } = context;
  const tomorrow = plusDays(today, 1);
  const events = await list(db.all('events').where('start', '==', tomorrow));
  const accounts = await listAmong(
    events.flatMap(({ class_ids }) => audienceKeys(EVERY_ROLE, class_ids)),
    (keys) => db.all('users').where('active', '==', true).where('audience_keys', 'array-contains-any', keys),
  );
  const items = accounts.map((account) => ({
    to: { user_id: account.id, role: null, student_id: null },
    notice: reminderOf(
      tomorrow,
      events.filter((event) => eventReaches(event, account)),
    ),
  }));
  await Promise.all(chunk(items, INBOXES_PER_BATCH).map((some) => notifyOnce(context, some)));
};
