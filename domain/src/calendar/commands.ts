import { z } from 'zod';
import { command } from '../core/command';
import { daysApart } from '../core/days';
import * as field from '../core/fields';
import { EVENT_KINDS } from './records';

const LONGEST_EVENT_DAYS = 366;

export const calendarCommands = {
  saveSchoolEvent: command(
    ['staff'],
    z
      .object({
        id: field.id,
        title: field.text(120),
        type: z.enum(EVENT_KINDS),
        start: field.day,
        end: field.day,
        class_ids: z.array(field.id).max(100),
      })
      .refine(({ start, end }) => start <= end, field.because('end-before-start', 'end'))
      .refine(
        ({ start, end }) => !start || daysApart(start, end) < LONGEST_EVENT_DAYS,
        field.because('event-too-long', 'end', { max: LONGEST_EVENT_DAYS }),
      ),
  ),
  removeSchoolEvent: command(['staff'], z.object({ id: field.id })),
};
