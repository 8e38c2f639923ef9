import type { clubsCommands } from '@rehal/domain/clubs/commands';
import type { ServerTopic } from '../core/topic';
import { removeClubAchievement, saveClubAchievement } from './achievements';
import { exportClubResults } from './classResults';
import { clubMedia } from './media';
import { cancelClubMeeting, restoreClubMeeting, saveClubMeeting } from './meetings';
import { addClubMembers, editClubMember, endClubMemberships } from './members';
import { removeClub, saveClub } from './profile';
import { printClubReport } from './report';
import { answerClubRequest, askToJoinClub, withdrawClubRequest } from './requests';
import { saveClubResults } from './results';
import { refreshTodaysRosters } from './rosterUpkeep';

export const clubs: ServerTopic<typeof clubsCommands> = {
  handlers: {
    saveClub,
    removeClub,
    addClubMembers,
    editClubMember,
    endClubMemberships,
    askToJoinClub,
    withdrawClubRequest,
    answerClubRequest,
    saveClubMeeting,
    cancelClubMeeting,
    restoreClubMeeting,
    saveClubAchievement,
    removeClubAchievement,
    saveClubResults,
    printClubReport,
    exportClubResults,
  },
  media: clubMedia,
  daily: refreshTodaysRosters,
};
