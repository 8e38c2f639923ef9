import {
  attendanceSheetId,
  excusedEarlier,
  rosterOfSheet,
  unlistedOnSheet,
  type AttendanceSheet,
  type Day,
  type Lesson,
  type Mark,
  type Problem,
  type RosterMarks,
} from '@rehal/domain';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { deviceSlot } from '../../utils/deviceSlot';
import { derive, ready, together } from '../../utils/loadable';
import { useCommand } from '../commands';
import { useCache, useList, useRecord } from '../reads';
import { problemOf } from '../requests';
import { studentsById, studentsEverInClass } from '../school/queries';
import { orNoneSoFar } from './lessons';
import { sheetsOfClassDay, sheetsOfDay, sheetsOfTeacherDay } from './queries';

interface Unsent {
  /** Only those that the user set. They lie over the saved sheet, so a refresh cannot undo them. */
  marks: RosterMarks;
  /** The sheet's revision at the first of them. Null once the user has been told that it is stale. */
  revision: number | null;
}

/** Also kept on the device, in case the app is closed before the signal returns. */
function useUnsent(sheetId: string) {
  const { account } = useSession();
  const kept = useMemo(() => deviceSlot<Unsent>(`roster/${account.id}/${sheetId}`), [account.id, sheetId]);
  const [unsent, setUnsent] = useState<Unsent | null>();
  useEffect(() => void kept.read().then((stored) => stored && setUnsent((newer) => newer ?? stored)), [kept]);
  useEffect(() => {
    // On a full phone they last as long as the screen does.
    if (unsent !== undefined) (unsent ? kept.write(unsent) : kept.clear()).catch(() => undefined);
  }, [kept, unsent]);
  return { unsent, setUnsent, discard: kept.clear };
}

const useRecordAttendance = () =>
  useCommand('recordAttendance', ['attendance_sheets', 'attendance_months', 'attendance_registers'], (cache, sheet) => {
    const { class_id, teacher_id, date } = sheet;
    const withIt = (sheets: AttendanceSheet[]) => [...sheets.filter(({ id }) => id !== sheet.id), sheet];
    cache.changeList(sheetsOfClassDay, { class_id, date }, withIt);
    cache.changeList(sheetsOfTeacherDay, { teacher_id, date }, withIt);
    cache.changeList(sheetsOfDay, { date }, withIt);
  });

/** Reads a class's roster before it is asked for, so that it opens without waiting. */
export function useRosterAhead(class_id: string | undefined, date: Day) {
  const cache = useCache();
  useEffect(() => {
    if (!class_id) return;
    cache.prefetchList(studentsEverInClass, { class_ids: class_id });
    cache.prefetchList(sheetsOfClassDay, { class_id, date });
  }, [cache, class_id, date]);
}

/** Gives a function that hands a listed lesson to its roster, which then need not read it again. */
export function useLessonHandover() {
  const cache = useCache();
  return (lesson: Lesson) => cache.putRecord('sessions', lesson.id, lesson);
}

/** One lesson's roster, with the saved marks and the user's unsent ones. Everyone starts present. */
export function useLessonRoster(session_id: string, date: Day) {
  const cache = useCache();
  const lesson = useRecord('sessions', session_id);
  const class_id = lesson.data?.class_id;
  const students = useList(studentsEverInClass, class_id ? { class_ids: class_id } : null);
  const sheets = useList(sheetsOfClassDay, class_id ? { class_id, date } : null);
  const record = useRecordAttendance();
  const { unsent, setUnsent, discard } = useUnsent(attendanceSheetId(session_id, date));
  const [problem, setProblem] = useState<Problem | null>(null);

  const sheet = sheets.data?.find((each) => each.session_id === session_id) ?? null;
  const shownRevision = sheet?.revision ?? 0;
  const unlistedIds = students.data ? unlistedOnSheet(students.data, sheet) : [];
  const unlisted = useList(studentsById, unlistedIds.length > 0 ? { id: unlistedIds } : null);
  const reads = together({
    lesson,
    students,
    unlisted: unlistedIds.length > 0 ? unlisted : ready([]),
    sheets: orNoneSoFar(sheets, date === useToday()),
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
  const shown = lines.data ?? [];
  const hasUnsent = shown.some(({ isUnsent }) => isUnsent);
  // The server has them all, even if its reply was lost.
  if (unsent && lines.data && sheets.data && !hasUnsent && !record.busy) setUnsent(null);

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

  async function submit() {
    const startFrom = (revision: number | null) => setUnsent((latest) => latest && { ...latest, revision });
    const marks = Object.fromEntries(shown.map(({ id, mark }) => [id, mark]));
    setProblem(null);
    try {
      const saved = await record.run({ session_id, date, revision: unsent?.revision ?? shownRevision, marks });
      startFrom(saved.revision);
    } catch (error) {
      const failure = problemOf(error);
      if (failure.reason === 'stale') startFrom(null);
      if (failure.reason.startsWith('attendance-')) cache.refresh('students', 'sessions', 'events');
      setProblem(failure);
    }
  }

  const isSaved = sheet !== null && shown.every(({ id, mark }) => sheet.marks[id] === mark);
  return {
    lesson: lesson.data,
    sheet,
    lines,
    hasUnsent,
    isSaved,
    setMark,
    discard,
    submit,
    sending: record.busy,
    problem,
  };
}

export type LessonRoster = ReturnType<typeof useLessonRoster>;
