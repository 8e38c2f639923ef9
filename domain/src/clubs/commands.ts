import { z } from 'zod';
import { command } from '../core/command';
import * as field from '../core/fields';
import { MARKS } from '../core/marks';
import type { GeneratedFile } from '../core/media';
import { recordPoints } from '../records/commands';
import { AWARD_LEVELS, CLUB_PREDICATES, MOST_CLUB_MEMBERS, MOST_MEETING_PHOTOS, type ClubResultDraft } from './records';

const ADVISORS = ['teacher', 'staff'] as const;
// A roster also holds those who left lately.
const MOST_LINES = 2 * MOST_CLUB_MEMBERS;

const term = z.object({ academic_year: z.string().regex(/^\d{4}\/\d{4}$/), semester: z.literal([1, 2]) });
const ids = (least: number, most: number) =>
  z
    .array(field.id)
    .min(least)
    .max(most)
    .transform((all) => [...new Set(all)]);
const byStudent = <Value extends z.ZodType>(value: Value) =>
  z
    .record(field.id, value)
    .refine((all) => Object.keys(all).length <= MOST_LINES, field.because('too-many', undefined, { max: MOST_LINES }));

const ofMember = { club_id: field.id, student_id: field.id };
const ofClub = { id: field.id, club_id: field.id, revision: field.revision };

const clubSentence = field.text(300);
export const clubSentenceInput = z.object({ sentence: clubSentence });

export const clubsCommands = {
  /** Saving an archived club brings it back. */
  saveClub: command(
    ADVISORS,
    z
      .object({
        id: field.id,
        revision: field.revision,
        name: field.text(60),
        description: field.optionalText(1000),
        picture_url: field.mediaPath.nullable(),
        advisor_ids: ids(1, 6),
        coach_name: field.optionalText(80),
        weekday: z.int().min(1).max(7),
        start: field.time,
        end: field.time,
        place: field.text(80),
        capacity: field.blankOr(field.wholeNumber(1, MOST_CLUB_MEMBERS)),
        open: z.boolean(),
      })
      .refine(({ start, end }) => start < end, field.because('end-before-start', 'end')),
  ),
  removeClub: command(['staff'], z.object({ id: field.id })).returns<{ archived: boolean }>(),

  addClubMembers: command(
    ADVISORS,
    z.object({ club_id: field.id, student_ids: ids(0, 500), class_ids: ids(0, 60), from: field.day }),
  ),
  /** The dates are those of the member's latest stay. It neither ends nor reopens that stay. */
  editClubMember: command(
    ADVISORS,
    z
      .object({ ...ofMember, office: field.optionalText(40), from: field.day, to: field.day.nullable() })
      .refine(({ from, to }) => to === null || from <= to, field.because('end-before-start', 'to')),
  ),
  endClubMemberships: command(
    ADVISORS,
    z.object({ club_id: field.id, student_ids: ids(1, MOST_CLUB_MEMBERS), to: field.day }),
  ),

  askToJoinClub: command(['student'], z.object({ ...ofMember, attempt: field.id })),
  withdrawClubRequest: command(['student'], z.object(ofMember)),
  answerClubRequest: command(ADVISORS, z.object({ ...ofMember, accept: z.boolean(), reason: field.optionalText(200) })),

  /** `marks` holds only what was tapped. The rest of `shown_ids` keep their stored mark, or are present. */
  saveClubMeeting: command(
    ADVISORS,
    z.object({
      ...ofClub,
      date: field.day,
      topic: field.text(150),
      notes: field.optionalText(2000),
      photo_urls: z.array(field.mediaPath).max(MOST_MEETING_PHOTOS),
      marks: byStudent(z.enum(MARKS)),
      shown_ids: ids(0, MOST_LINES),
    }),
  ),
  /** A logged meeting, or with a new id one that has not been logged. */
  cancelClubMeeting: command(ADVISORS, z.object({ ...ofClub, date: field.day, reason: field.text(200) })),
  restoreClubMeeting: command(ADVISORS, z.object(ofClub)),

  saveClubAchievement: command(
    ADVISORS,
    z.object({
      ...ofClub,
      event: field.text(120),
      organizer: field.text(120),
      date: field.day,
      level: z.enum(AWARD_LEVELS),
      rank: field.text(40),
      certificate_url: field.mediaPath.nullable(),
      student_ids: ids(1, 100),
      points: field.blankOr(recordPoints),
    }),
  ),
  removeClubAchievement: command(ADVISORS, z.object({ id: field.id, club_id: field.id })),

  /** `grades` holds only what changed; null clears a grade. */
  saveClubResults: command(
    ADVISORS,
    z.object({
      club_id: field.id,
      term,
      revision: field.revision,
      grades: byStudent(z.object({ predicate: z.enum(CLUB_PREDICATES), sentence: clubSentence.nullable() }).nullable()),
      publish: z.boolean(),
    }),
  ).returns<ClubResultDraft>(),
  printClubReport: command(ADVISORS, z.object({ club_id: field.id, term })).returns<GeneratedFile>(),
  exportClubResults: command(ADVISORS, z.object({ class_ids: ids(1, 60), term })).returns<GeneratedFile>(),
};
