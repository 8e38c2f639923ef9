import type { EventKind } from '@rehal/domain';
import type { Tone } from '../../theme';

export const EVENT_TONES: Record<EventKind, Tone> = {
  academic: 'neutral',
  holiday: 'bad',
  activity: 'good',
  exam: 'waiting',
};
