import {
  awardLevelText,
  awardTitle,
  clubPredicateText,
  fullDayText,
  termKey,
  termText,
  type Club,
  type ClubAchievement,
  type ClubMeeting,
  type ClubRequest,
  type ClubResult,
  type Student,
} from '@rehal/domain';
import type { Notice } from '../notifications/notify';

export const requestNotice = (club: Club, { id, student_name, class_name }: ClubRequest): Notice => ({
  key: `club-request_${id}`,
  target: { type: 'club_request', id: club.id },
  words: {
    id: { title: `Permintaan bergabung: ${club.name}`, body: `${student_name} (${class_name}) menunggu jawaban Anda.` },
    en: { title: `Request to join ${club.name}`, body: `${student_name} (${class_name}) is waiting for your answer.` },
  },
});

export const answerNotice = (club: Club, { id, student_name, status, reason }: ClubRequest): Notice => ({
  key: `club-answer_${id}`,
  target: { type: 'club', id: club.id },
  words:
    status === 'accepted'
      ? {
          id: { title: `Diterima di ${club.name}`, body: `${student_name} kini menjadi anggota.` },
          en: { title: `Accepted into ${club.name}`, body: `${student_name} is now a member.` },
        }
      : {
          id: { title: `Belum diterima di ${club.name}`, body: `Permintaan ${student_name} ditolak. ${reason}`.trim() },
          en: {
            title: `Not accepted into ${club.name}`,
            body: `${student_name}'s request was declined. ${reason}`.trim(),
          },
        },
});

/** A restoration replaces the cancellation in the inbox. */
export const cancellationNotice = (club: Club, { id, date, cancelled, cancel_reason }: ClubMeeting): Notice => ({
  key: `club-meeting_${id}`,
  target: { type: 'club', id: club.id },
  words: cancelled
    ? {
        id: { title: `Pertemuan ${club.name} dibatalkan`, body: `${fullDayText(date)}: ${cancel_reason}` },
        en: { title: `${club.name} meeting cancelled`, body: `${fullDayText(date, 'en')}: ${cancel_reason}` },
      }
    : {
        id: { title: `Pertemuan ${club.name} tidak jadi batal`, body: fullDayText(date) },
        en: { title: `${club.name} meeting is no longer cancelled`, body: fullDayText(date, 'en') },
      },
});

export const awardNotice = (award: ClubAchievement, student: Student): Notice => ({
  key: `club-award_${award.id}_${student.id}`,
  target: { type: 'club_achievement', id: award.id },
  words: {
    id: {
      title: `${student.name} meraih prestasi`,
      body: `${awardTitle(award)}, tingkat ${awardLevelText(award.level)}.`,
    },
    en: {
      title: `${student.name} won an award`,
      body: `${awardTitle(award)}, ${awardLevelText(award.level, 'en')} level.`,
    },
  },
});

export const resultNotice = (result: ClubResult, { name }: Student): Notice => ({
  key: `club-result_${result.id}`,
  target: { type: 'club_result', id: termKey(result) },
  words: {
    id: {
      title: `Nilai ${result.club_name}: ${clubPredicateText(result.predicate)}`,
      body: `${name}, ${termText(result)}.`,
    },
    en: {
      title: `${result.club_name} result: ${clubPredicateText(result.predicate, 'en')}`,
      body: `${name}, ${termText(result, 'en')}.`,
    },
  },
});
