import {
  byName,
  clubPredicateText,
  clubResultDay,
  clubStandings,
  Problem,
  rosterOn,
  termSpan,
  termText,
  type ClubStanding,
} from '@rehal/domain';
import { allowIf } from '../core/caller';
import { list, listAmong, readMany } from '../core/database';
import type { Handler } from '../core/topic';
import { spreadsheetFile, type TableColumn, type TableRow } from '../print';
import { resultsOfStudentsInTerm } from './queries';

const COLUMNS: TableColumn[] = [
  { header: 'No', width: 5 },
  { header: 'NIS', width: 14 },
  { header: 'NISN', width: 14 },
  { header: 'Nama', width: 32 },
  { header: 'Ekstrakurikuler', width: 24 },
  { header: 'Predikat', width: 18 },
  { header: 'Keterangan', width: 90 },
  { header: 'Hadir', width: 8 },
  { header: 'Pertemuan', width: 11 },
];

function rowsOf({ nis, nisn, name, clubs }: ClubStanding, index: number): TableRow[] {
  const who = [index + 1, nis, nisn, name];
  if (clubs.length === 0) return [[...who, 'Tanpa ekstrakurikuler', null, null, null, null]];
  return clubs.map(({ name: club, result }) =>
    result
      ? [...who, club, clubPredicateText(result.predicate), result.sentence, result.present, result.total]
      : [...who, club, 'Belum dinilai', null, null, null],
  );
}

/** A sheet for each class, with a row for each student and club. */
export const exportClubResults: Handler<'exportClubResults'> = async ({ class_ids, term }, context) => {
  const { db, caller, isStaff, school, today } = context;
  const classes = await readMany(class_ids.map((id) => db.ref('classes', id)));
  if (classes.length < class_ids.length) throw new Problem('not-found');
  allowIf(isStaff || classes.every((room) => room.homeroom_teacher_id === caller.id));

  const everyone = await listAmong(class_ids, (ids) =>
    db.all('students').where('class_ids', 'array-contains-any', ids),
  );
  const studentIds = everyone.map(({ id }) => id);
  const [clubs, memberships, results] = await Promise.all([
    list(db.all('clubs')),
    listAmong(studentIds, (ids) => db.all('club_members').where('student_id', 'in', ids)),
    listAmong(studentIds, (ids) => db.query(resultsOfStudentsInTerm, { student_id: ids, ...term })),
  ]);

  const semester = termSpan(school, term);
  const sheets = classes.sort(byName).map(({ id, name }) => {
    const students = rosterOn(everyone, id, clubResultDay(semester, today));
    return {
      name,
      titles: [school.name, `Nilai Ekstrakurikuler Kelas ${name}`, termText(term)],
      columns: COLUMNS,
      rows: clubStandings({ students, clubs, memberships, results }, semester).flatMap(rowsOf),
    };
  });
  const scope = classes.length === 1 ? classes[0]?.name : '';
  return spreadsheetFile(`Nilai Ekstrakurikuler ${scope} ${termText(term)}`, ...sheets);
};
