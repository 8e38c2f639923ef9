import { need } from '@rehal/functions/core/database';
import type { ClubsRoutes } from '../../src/screens/clubs/routes';
import type { Tour } from './stop';

const clubId = 'pramuka';
const largestClub = () => ({ id: clubId });

export const clubs: Tour<ClubsRoutes> = {
  Clubs: { as: ['staff', 'teacher', 'student'] },
  Club: { as: ['teacher', 'student'], params: largestClub },
  ClubForm: { as: ['staff'], params: largestClub },
  ClubMembers: { as: ['teacher'], params: largestClub },
  ClubAddMembers: { as: ['teacher'], params: () => ({ id: 'hadrah' }) },
  ClubEndMembers: { as: ['teacher'], params: largestClub },
  ClubMeeting: {
    as: ['teacher'],
    params: async ({ db }) => ({ clubId, id: `${clubId}-${(await need(db.ref('clubs', clubId))).last_met_on}` }),
  },
  ClubMeetingForm: { as: ['teacher'], params: () => ({ clubId }) },
  ClubAward: { as: ['teacher', 'parent'], params: () => ({ id: 'festival-hadrah' }) },
  ClubAwardForm: { as: ['teacher'], params: () => ({ clubId: 'hadrah', id: 'festival-hadrah' }) },
  ClubResults: { as: ['teacher'], params: largestClub },
  ClassClubResults: { as: ['staff', 'teacher'] },
  ChildClubs: { as: ['parent'] },
};
