import type { memorizationCommands } from '@rehal/domain/memorization/commands';
import type { ServerTopic } from '../core/topic';
import { certificateLayout, issueJuzCertificate } from './certificate';
import { closeCircle, moveToCircle, saveCircle } from './circles';
import { markUnheard, removeRecitalLog, saveRecital } from './logs';
import { exportCircleMonth } from './monthExport';
import { changeHifzPlan, saveHifzTargets, saveOtherMaterial } from './plans';
import { issueHifzReport } from './report';
import { reportLayout } from './reportLayout';

export const memorization: ServerTopic<typeof memorizationCommands> = {
  handlers: {
    saveCircle,
    moveToCircle,
    closeCircle,
    saveOtherMaterial,
    saveHifzTargets,
    changeHifzPlan,
    saveRecital,
    markUnheard,
    removeRecitalLog,
    issueHifzReport,
    issueJuzCertificate,
    exportCircleMonth,
  },
  layouts: { memorization_report: reportLayout, juz_certificate: certificateLayout },
};
