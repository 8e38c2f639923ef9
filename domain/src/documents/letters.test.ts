import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blankSchool, type Student } from '../school';
import { composeLetter, letterNumber, unknownPlaceholder } from './letters';
import { STANDARD_LETTERS } from './standardLetters';

const school = { ...blankSchool('2027-01-11'), name: 'MA Contoh', city: 'Garut', head_name: 'H. Yunus' };
const student = { name: 'Hana', nis: null, nisn: '0091234567', birth_place: null, birth_date: '2010-08-17' } as Student;

test('a letter is numbered by serial, code, Roman month and year', () => {
  expect(letterNumber(7, 'SKA', '2027-01-11')).toBe('007/SKA/I/2027');
  expect(letterNumber(1204, 'SKBB', '2026-12-31')).toBe('1204/SKBB/XII/2026');
});

test.each([
  ['Untuk {nama} dan { Tanggal Lahir }', null],
  [STANDARD_LETTERS.enrolment.wording, null],
  [STANDARD_LETTERS.conduct.wording, null],
  ['Untuk {nama_siswa}', '{nama_siswa}'],
  ['Untuk {constructor}', '{constructor}'],
  ['Untuk {nama di {kelas}', '{nama'],
  ['Untuk nama}', 'nama}'],
])('the unknown placeholder in %j is %j', (wording, placeholder) => {
  expect(unknownPlaceholder(wording)).toBe(placeholder);
});

test('every missing fact is named, including those of the signature', () => {
  const subject = { student, school: { ...school, head_name: '' }, purpose: '' };
  expect(composeLetter('Nomor: {nomor_induk}\nLahir: {tempat_lahir}, {tanggal_lahir}', subject)).toEqual({
    missing: ['kepala_madrasah', 'tempat_lahir'],
    lines: [
      { label: 'Nomor', text: '0091234567' },
      { label: 'Lahir', text: '……, 17 Agustus 2010' },
    ],
  });
});

test.each([
  ['Hadir pukul 07:30 di aula.', { label: null, text: 'Hadir pukul 07:30 di aula.' }],
  ['Lihat https://ma.example', { label: null, text: 'Lihat https://ma.example' }],
  ['Pukul : 07:30', { label: 'Pukul', text: '07:30' }],
  ['Nama:{nama}', { label: 'Nama', text: 'Hana' }],
])('the line %j is parsed as %j', (wording, expected) => {
  expect(composeLetter(wording, { student, school, purpose: '' }).lines).toEqual([expected]);
});

test("a user's text is never read as a placeholder or a label", () => {
  const names = fc.string({ unit: fc.constantFrom('{nis}', '$&', ': ', '{', 'a'), minLength: 1 });
  fc.assert(
    fc.property(names, (name) => {
      const { lines } = composeLetter('Untuk {nama}.', { student: { ...student, name }, school, purpose: '' });
      expect(lines).toEqual([{ label: null, text: `Untuk ${name}.` }]);
    }),
  );
});
