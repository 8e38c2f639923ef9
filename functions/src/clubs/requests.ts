import { clubMemberId, isClubFull, Problem, type ClubRequest, type Student } from '@rehal/domain';
import { allowIf } from '../core/caller';
import type { CallerContext } from '../core/context';
import { need, read } from '../core/database';
import type { Handler } from '../core/topic';
import { inboxItemRef, notify } from '../notifications/notify';
import { answerRequests } from './answers';
import { admitStudents } from './members';
import { requestNotice } from './notices';
import { needOwnClub } from './rights';
import { refreshFamilyAccess } from './roster';

async function needSelf({ db, caller }: CallerContext, studentId: string): Promise<Student> {
  const student = await read(db.ref('students', studentId));
  allowIf(student !== null && student.user_id === caller.id && student.active);
  return student;
}

export const askToJoinClub: Handler<'askToJoinClub'> = async ({ club_id, student_id, attempt }, context) => {
  const { db, now } = context;
  const student = await needSelf(context, student_id);
  const id = clubMemberId(club_id, student_id);
  await db.transaction(async (tx) => {
    const club = await need(db.ref('clubs', club_id), tx);
    const [earlier, member] = await Promise.all([
      read(db.ref('club_requests', id), tx),
      read(db.ref('club_members', id), tx),
    ]);
    if (earlier?.attempt === attempt || earlier?.status === 'pending') return;
    if (member?.current) throw new Problem('club-already-member');
    if (club.archived || !club.open || isClubFull(club)) throw new Problem('club-closed');

    const request: ClubRequest = {
      id,
      club_id,
      student_id,
      student_name: student.name,
      class_name: student.class_name,
      attempt,
      status: 'pending',
      reason: '',
      asked_at: now,
    };
    tx.set(db.ref('club_requests', id), request);
    const advisors = club.advisor_ids.map((user_id) => ({ user_id, role: 'teacher' as const, student_id: null }));
    notify(context, tx, advisors, requestNotice(club, request));
  });
};

export const withdrawClubRequest: Handler<'withdrawClubRequest'> = async ({ club_id, student_id }, context) => {
  const { db } = context;
  await needSelf(context, student_id);
  await db.transaction(async (tx) => {
    const club = await need(db.ref('clubs', club_id), tx);
    const request = await read(db.ref('club_requests', clubMemberId(club_id, student_id)), tx);
    if (!request) return;
    if (request.status !== 'pending') throw new Problem('club-request-answered');
    tx.delete(db.ref('club_requests', request.id));
    for (const id of club.advisor_ids) tx.delete(inboxItemRef(context, id, requestNotice(club, request).key));
  });
};

export const answerClubRequest: Handler<'answerClubRequest'> = async (
  { club_id, student_id, accept, reason },
  context,
) => {
  const { db, today } = context;
  const status = accept ? 'accepted' : 'declined';
  const students = [await need(db.ref('students', student_id))];
  await db.transaction(async (tx) => {
    const club = await needOwnClub(context, club_id, tx);
    const request = await read(db.ref('club_requests', clubMemberId(club_id, student_id)), tx);
    if (request?.status === status) return;
    if (request?.status !== 'pending') throw new Problem('club-request-answered');
    if (accept) await admitStudents(context, tx, club, students, today);
    else answerRequests(context, tx, { club, requests: [request], students }, { status, reason });
  });
  if (accept) await refreshFamilyAccess(db, students);
};
