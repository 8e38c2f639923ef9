import { clubAudienceKey } from '@rehal/domain';
import { worksAtSchool } from '../core/caller';
import type { CallerContext } from '../core/context';
import { list, read } from '../core/database';
import type { ServerTopic } from '../core/topic';
import { mayRunClub } from './rights';

/** A new record's files arrive before it says whose it is, so then any advisor may. Saving it checks the club. */
async function mayAddToLog(context: CallerContext, record: { club_id: string } | null): Promise<boolean> {
  const { db, caller } = context;
  const [club = null] = record
    ? [await read(db.ref('clubs', record.club_id))]
    : await list(db.all('clubs').where('advisor_ids', 'array-contains', caller.id).limit(1));
  return mayRunClub(context, club);
}

export const clubMedia: ServerTopic<unknown>['media'] = {
  clubs: { mayUpload: mayRunClub, mayRead: () => true, pathsOf: (club) => [club.picture_url] },
  club_meetings: {
    mayUpload: mayAddToLog,
    mayRead: ({ caller }, { club_id }) =>
      worksAtSchool(caller) || caller.audience_keys.includes(clubAudienceKey(club_id)),
    pathsOf: (meeting) => meeting.photo_urls,
  },
  club_achievements: {
    mayUpload: mayAddToLog,
    mayRead: () => true,
    pathsOf: (award) => [award.certificate_url],
  },
};
