import { dayText, plusDays } from '@rehal/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dateOrderOf, readBirthDate } from './birthDates';
import { classInTitle, classKey, parseClass } from './classNames';
import { fieldOf } from './headings';
import { readMobile, readNis, readNisn } from './numbers';

const TODAY = '2027-01-11';

describe('classes', () => {
  test.each([
    ['X-1', ['X-1', 'x.1', '10 1', 'X1', 'Kelas 10 - 01', 'Kelas 10 - 10.1', 'X – 1', 'X-1 (2026/2027)']],
    ['XI-1', ['Kelas 11 - 01']],
    ['X-10', ['X-10', 'Kelas 10 - 10']],
    ['X-A', ['XA', '10a', 'Kls. X (Sepuluh) A']],
    ['X MIA', ['Kelas 10 - KELAS X MIA', 'x mia']],
    ['X IPA 2', ['XIPA2']],
    ['XI IPA 2', ['XI IPA 2', '11-ipa-2', 'XIIPA2', 'XI.IPA.02']],
    ['XII', ['Kelas 12', 'Kelas 12 - XII']],
  ])('%s', (name, spellings) => {
    expect(spellings.map((spelling) => parseClass(spelling)?.name)).toEqual(spellings.map(() => name));
  });

  test.each(['IX-1', 'XIII', '7A', 'IPA 2', '13'])('%s has no grade of this school', (text) => {
    expect(parseClass(text)).toBeNull();
  });

  test('a stored class is found however staff named it', () => {
    expect(classKey({ name: '11 ipa 2', grade_level: 11 })).toBe(parseClass('XI IPA 2')?.key);
    expect(classKey({ name: 'Al-Farabi', grade_level: 10 })).toBe(parseClass('X AL FARABI')?.key);
  });

  test.each([
    ['DATA SISWA KELAS X-2 MA NURUL ILMI', 'X-2'],
    ['Absensi Kelas XII IPS 1 T.A. 2026/2027', 'XII IPS 1'],
    ['siswa_kelas_10_3.csv', 'X-3'],
    ['Daftar siswa kelas X, XI dan XII', undefined],
    ['Kelas 11 - XI MIA', 'XI MIA'],
    ['12 MIPA 1 (2)', 'XII MIPA 1'],
    ['Kelas 10 A 2026/2027', 'X-A'],
    ['Kelas 10, 11 dan 12', undefined],
    ['10-07-2026.csv', undefined],
    ['12 Juli 2026', undefined],
    ['Sheet10', undefined],
  ])('the title %s names %s', (title, name) => {
    expect(classInTitle([title])?.name).toBe(name);
  });
});

describe('birth dates', () => {
  test('every usual spelling gives the same day', () => {
    fc.assert(
      fc.property(fc.integer({ min: 36_526, max: 42_000 }), (serial) => {
        const day = plusDays('1899-12-30', serial);
        const [year = '', month, date] = day.split('-');
        for (const spelling of [
          day,
          `${day} 00:00:00`,
          `${year}/${month}/${date}`,
          `${date}/${month}/${year}`,
          `${date}.${month}.${year}`,
          `${date}${month}${year}`,
          `${Number(date)}-${Number(month)}-${year.slice(2)}`,
          dayText(day, 'id').toUpperCase(),
          dayText(day, 'en'),
          String(serial),
        ])
          expect(readBirthDate(spelling, 'day-first', TODAY), spelling).toBe(day);
      }),
    );
  });

  test.each([
    ['26 Nopember 2010', '2010-11-26'],
    ['3 Pebruari 2010', '2010-02-03'],
    ['05-Okt-09', '2009-10-05'],
    ['Tuesday, August 17, 2010', '2010-08-17'],
    ['2010-08-16T17:00:00.000Z', '2010-08-17'],
    ['2010-08-17T00:00:00.000Z', '2010-08-17'],
  ])('%s is %s', (text, day) => {
    expect(readBirthDate(text, 'day-first', TODAY)).toBe(day);
  });

  test.each([
    ['31/02/2010', 'bad-date'],
    ['2010', 'bad-date'],
    ['17 Agustus', 'bad-date'],
    ['17/08/2026', 'unlikely-date'],
    ['1970-01-01', 'unlikely-date'],
  ])('%s is refused as %s', (text, fault) => {
    expect(() => readBirthDate(text, 'day-first', TODAY)).toThrow(fault);
  });

  test('a list shows its own order, and a mixed one is not guessed', () => {
    expect(dateOrderOf(['3/4/2010', '2010-04-25'])).toBeNull();
    expect(dateOrderOf(['3/4/2010', '4/25/2010', '12/31/2009'])).toBe('month-first');
    expect(dateOrderOf(['4/25/2010', '5/26/2010', '25/4/2010'])).toBe('mixed');
    expect(readBirthDate('3/4/2010', 'month-first', TODAY)).toBe('2010-03-04');
    expect(readBirthDate('4/25/2010', 'mixed', TODAY)).toBe('2010-04-25');
    expect(() => readBirthDate('3/4/2010', 'mixed', TODAY)).toThrow('ambiguous-date');
  });
});

describe('numbers', () => {
  test('a NIS keeps its zeros and loses only what marks it as text', () => {
    expect(['00123', "'00123", '="00123"', 123, '123.0', '26.10.001', '-'].map(readNis)).toEqual([
      '00123',
      '00123',
      '00123',
      '123',
      '123',
      '26.10.001',
      null,
    ]);
  });

  test('a NISN gets its ten digits back', () => {
    for (const cell of [91234567, "'0091234567", '91.234.567', '009 123 4567', '９１２３４５６７'])
      expect(readNisn(cell)).toBe('0091234567');
    for (const cell of ['3206010101100001', 'ca. 91234567']) expect(() => readNisn(cell)).toThrow('bad-nisn');
  });

  test.each([1e15, '1,312E+17', '1.312e+17', '9E+07'])('%s has been destroyed', (cell) => {
    for (const read of [readNis, readNisn, readMobile]) expect(() => read(cell)).toThrow('destroyed-number');
  });

  test('a mobile number has one spelling', () => {
    for (const cell of [
      80012345678,
      6280012345678,
      '+62 800-1234-5678',
      '0800 1234 5678 (ayah)',
      '080012345678 / 080099999999',
    ])
      expect(readMobile(cell)).toBe('080012345678');
    expect(readMobile('(0265) 000111')).toBeNull();
    expect(() => readMobile('08001234O678')).toThrow('bad-phone');
  });

  test.each([
    '08001234567 (2)',
    '08001234567 (ibu 2)',
    '08001234567/90',
    '08001234567-080099999999',
    '1. 08001234567 2. 080099999999',
  ])('the other digits in %s do not extend the mobile number', (cell) => {
    expect(readMobile(cell)).toBe('08001234567');
  });

  test.each(['(+62) 800 1234 5678', '+62 (800) 1234-5678', '80,012,345,678', '0800.1234.5678'])(
    'the separators in %s do not split the mobile number',
    (cell) => {
      expect(readMobile(cell)).toBe('080012345678');
    },
  );

  test.each(['belum', 'dalam proses', 'belum ada NISN'])('the placeholder %s is a blank NISN', (cell) => {
    expect(readNisn(cell)).toBeNull();
  });
});

test.each([
  [
    'name',
    ['Nama Peserta Didik', 'NAMA SISWA/I', 'Nama Lengkap*', 'nama_santri', 'Student Name', 'Nama (sesuai ijazah)'],
  ],
  ['name', ['Nama Calon Siswa', 'Nama Santri Baru', 'Nama-nama Siswa']],
  ['phone', ['No HP yang bisa dihubungi', 'WA yg aktif']],
  ['nis', ['No. Stb', 'Student Number', 'NIPD', 'N.I.S.', 'No. Induk', 'Nomor Induk Siswa', 'NIS Lokal']],
  ['nisn', ['Nomor Induk Siswa Nasional', 'No NISN']],
  ['gender', ['L/P', 'JK', 'Jenis Kelamin (L/P)']],
  ['parentPhone', ['No. HP Orang Tua', 'WA Ortu', 'No Telp/HP Orang Tua/Wali', 'Parent phone']],
  ['guardianName', ['Nama Wali', 'Wali Murid']],
  [
    undefined,
    [
      'Wali Kelas',
      'Nama Panggilan',
      'NIK',
      'Nomor Induk Kependudukan',
      'Tanggal Lahir Ayah',
      'Anak ke',
      'Nama Sekolah Asal',
    ],
  ],
])('headings of %s', (field, headings) => {
  expect(headings.map(fieldOf)).toEqual(headings.map(() => field));
});
