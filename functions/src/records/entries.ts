import { dayText, Problem, stampOf, type DisciplineEntry, type Student } from '@rehal/domain';
import { allowIf } from '../core/caller';
import type { CallerContext } from '../core/context';
import { need, read } from '../core/database';
import type { Handler } from '../core/topic';
import { familyOf, inboxItemRef, notify, type Notice } from '../notifications/notify';
import { openPointsLedger } from './ledger';
import { isNewEdit } from '../core/edits';

const CATEGORY_WORDS = {
  violation: { id: 'Catatan pelanggaran', en: 'Violation recorded' },
  achievement: { id: 'Catatan prestasi', en: 'Achievement recorded' },
};

const noticeKey = (entry: DisciplineEntry) => `discipline_${entry.id}`;

function entryNotice(entry: DisciplineEntry, { name }: Student): Notice {
  const { category, points, date, description, revision } = entry;
  return {
    key: noticeKey(entry),
    target: { type: 'discipline_entry', id: entry.id },
    words: {
      id: {
        title: `${CATEGORY_WORDS[category].id}${revision > 1 ? ' (ralat)' : ''}: ${name}`,
        body: `${dayText(date)} · ${points} poin · ${description}`,
      },
      en: {
        title: `${CATEGORY_WORDS[category].en}${revision > 1 ? ' (corrected)' : ''}: ${name}`,
        body: `${dayText(date, 'en')} · ${points} ${points === 1 ? 'point' : 'points'} · ${description}`,
      },
    },
  };
}

function checkMayChange({ caller, isStaff }: CallerContext, entry: DisciplineEntry) {
  allowIf(isStaff || entry.by === caller.id);
  if (entry.achievement_id) throw new Problem('entry-from-award');
}

export const saveDisciplineEntry: Handler<'saveDisciplineEntry'> = ({ revision, ...input }, context) =>
  context.db.transaction(async (tx) => {
    const { db, caller, school, today } = context;
    const [stored, student, replaceEntry] = await Promise.all([
      read(db.ref('discipline_entries', input.id), tx),
      need(db.ref('students', input.student_id), tx),
      openPointsLedger(db, tx, [input.student_id]),
    ]);
    if (stored) checkMayChange(context, stored);
    allowIf(!stored || stored.student_id === student.id);
    if (input.date > today) throw new Problem('future-date', {}, 'date');

    if (!isNewEdit(stored, revision, input)) return;

    const stamp = stampOf(student, school, input.date);
    const base = stored ?? { ...stamp, by: caller.id, by_name: caller.name, achievement_id: null };
    const entry = { ...base, ...(stored?.date !== input.date && stamp), ...input, revision: revision + 1 };
    replaceEntry(stored, entry);
    notify(context, tx, familyOf(student), entryNotice(entry, student));
  });

export const removeDisciplineEntry: Handler<'removeDisciplineEntry'> = ({ id }, context) =>
  context.db.transaction(async (tx) => {
    const { db } = context;
    const entry = await read(db.ref('discipline_entries', id), tx);
    if (!entry) return;
    checkMayChange(context, entry);
    const [student, replaceEntry] = await Promise.all([
      need(db.ref('students', entry.student_id), tx),
      openPointsLedger(db, tx, [entry.student_id]),
    ]);
    replaceEntry(entry, null);
    for (const { user_id } of familyOf(student)) tx.delete(inboxItemRef(context, user_id, noticeKey(entry)));
  });
