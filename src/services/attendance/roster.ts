import {
  attendanceSheetId,
  excusedEarlier,
  rosterOfSheet,
  unlistedOnSheet,
  type AttendanceSheet,
  type Day,
  type LessonWithSheet,
  type Mark,
  type Problem,
} from '@rehal/domain';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useToday } from '../../context/school';
import { derive, ready, together } from '../../utils/loadable';
import { runAfterPaint } from '../../utils/runAfterPaint';
import { useCommand } from '../commands';
import { useCache, useList, useRecord } from '../reads';
import { problemOf } from '../requests';
import { studentsById, studentsEverInClass } from '../school/queries';
import { sheetsOfClassDay, sheetsOfDay, sheetsOfTeacherDay } from './queries';
import { useUnsentMarks } from './unsentMarks';

function useRecordAttendance() {
  const today = useToday();
  return useCommand(
    'recordAttendance',
    ['attendance_sheets', 'attendance_months', 'attendance_registers'],
    (cache, sheet) => {
      const { class_id, teacher_id, date } = sheet;
      const upsertSheet = (sheets: AttendanceSheet[]) => [...sheets.filter(({ id }) => id !== sheet.id), sheet];
      cache.changeList(sheetsOfClassDay, { class_id, date }, upsertSheet);
      // Only the screens behind the roster show these lists.
      runAfterPaint(() => {
        // Home renders today's lessons before this list has loaded, and `changeList` skips an uncached list.
        if (date === today) cache.seedList(sheetsOfTeacherDay, { teacher_id, date }, []);
        cache.changeList(sheetsOfTeacherDay, { teacher_id, date }, upsertSheet);
        cache.changeList(sheetsOfDay, { date }, upsertSheet);
      });
    },
  );
}

/** Reads a class's roster before it is asked for, so that it opens without waiting. */
export function useRosterAhead(class_id: string | undefined, date: Day) {
  const cache = useCache();
  useEffect(() => {
    if (!class_id) return;
    cache.prefetchList(studentsEverInClass, { class_ids: class_id });
    cache.prefetchList(sheetsOfClassDay, { class_id, date });
  }, [cache, class_id, date]);
}

/** Returns a function that caches a listed lesson and its sheet, so that the roster opens without waiting for either. */
export function useSeedRoster() {
  const cache = useCache();
  return ({ sheet, ...lesson }: LessonWithSheet, date: Day) => {
    cache.putRecord('sessions', lesson.id, lesson);
    cache.seedList(sheetsOfClassDay, { class_id: lesson.class_id, date }, sheet ? [sheet] : []);
  };
}

/** One lesson's roster, with the saved marks and the user's unsent ones. Everyone starts present. */
export function useLessonRoster(session_id: string, date: Day) {
  const cache = useCache();
  const lesson = useRecord('sessions', session_id);
  const class_id = lesson.data?.class_id;
  const students = useList(studentsEverInClass, class_id ? { class_ids: class_id } : null);
  const sheets = useList(sheetsOfClassDay, class_id ? { class_id, date } : null);
  const record = useRecordAttendance();
  const { unsent, setUnsent, discardUnsent } = useUnsentMarks(attendanceSheetId(session_id, date));
  const [problem, setProblem] = useState<Problem | null>(null);

  const sheet = sheets.data?.find((each) => each.session_id === session_id) ?? null;
  const shownRevision = sheet?.revision ?? 0;
  const unlistedIds = students.data ? unlistedOnSheet(students.data, sheet) : [];
  const unlisted = useList(studentsById, unlistedIds.length > 0 ? { id: unlistedIds } : null);
  const reads = together({
    lesson,
    students,
    unlisted: unlistedIds.length > 0 ? unlisted : ready([]),
    sheets,
  });
  const lines = derive(reads, (found) => {
    const excused = excusedEarlier(found.sheets, found.lesson);
    return rosterOfSheet([...found.students, ...found.unlisted], found.lesson.class_id, date, sheet).map(
      ({ id, name }) => {
        const saved = sheet?.marks[id] ?? 'present';
        const mark = unsent?.marks[id] ?? saved;
        return { id, name, mark, isUnsent: mark !== saved, earlier: excused[id] };
      },
    );
  });
  const rows = lines.data ?? [];
  const hasUnsent = rows.some(({ isUnsent }) => isUnsent);
  // Cached data can be older than the sheet that the unsent marks were made on, and must not clear them.
  const isSheetOutdated = shownRevision < (unsent?.revision ?? 0);
  // The saved sheet contains every unsent mark, even if the submit's response was lost.
  if (unsent && lines.data && !isSheetOutdated && !hasUnsent && !record.busy) setUnsent(null);

  // Through a ref, so that a new revision does not redraw every row.
  const revisionOnScreen = useRef(shownRevision);
  useLayoutEffect(() => {
    revisionOnScreen.current = shownRevision;
  }, [shownRevision]);
  const setMark = useCallback(
    (id: string, mark: Mark) => {
      setProblem(null);
      setUnsent((before) => ({
        marks: { ...before?.marks, [id]: mark },
        revision: before?.revision ?? revisionOnScreen.current,
      }));
    },
    [setUnsent],
  );

  async function submitMarks() {
    const setBaseRevision = (revision: number | null) => setUnsent((latest) => latest && { ...latest, revision });
    const marks = Object.fromEntries(rows.map(({ id, mark }) => [id, mark]));
    setProblem(null);
    try {
      const saved = await record.run({ session_id, date, revision: unsent?.revision ?? shownRevision, marks });
      setBaseRevision(saved.revision);
    } catch (error) {
      const failure = problemOf(error);
      if (failure.reason === 'stale') setBaseRevision(null);
      if (failure.reason.startsWith('attendance-')) cache.refresh('students', 'sessions', 'events');
      setProblem(failure);
    }
  }

  const isSaved = sheet !== null && rows.every(({ id, mark }) => sheet.marks[id] === mark);
  return {
    lesson: lesson.data,
    sheet,
    lines,
    hasUnsent,
    isSaved,
    setMark,
    discardUnsent,
    submitMarks,
    isSending: record.busy,
    problem,
  };
}

export type LessonRoster = ReturnType<typeof useLessonRoster>;
