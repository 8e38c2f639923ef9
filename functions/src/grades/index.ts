import type { gradesCommands } from '@rehal/domain/grades/commands';
import type { ServerTopic } from '../core/topic';
import { defineAssessment, discardAssessment } from './assessments';
import { enterScores } from './scores';

export const grades: ServerTopic<typeof gradesCommands> = {
  handlers: { defineAssessment, discardAssessment, enterScores },
};
