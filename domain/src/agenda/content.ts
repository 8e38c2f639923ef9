import { z } from 'zod';
import * as field from '../core/fields';
import { AGENDA_LIMITS } from './entries';
import type { AgendaContent } from './records';

export const agendaContent = z.object({
  topic: field.text(AGENDA_LIMITS.topic),
  material: field.optionalText(AGENDA_LIMITS.material),
  notes: field.optionalText(AGENDA_LIMITS.notes),
  photo_urls: z.array(field.mediaPath).max(AGENDA_LIMITS.photo_urls),
}) satisfies z.ZodType<AgendaContent>;
