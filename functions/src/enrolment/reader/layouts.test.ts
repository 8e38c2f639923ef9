import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { csvOf, emisListOf, xlsxOf, type ListFixture } from '../../../../test/server/enrolmentLists';
import { reportOf } from '../checkImport';
import { readStudentList } from '.';

async function read(file: ListFixture | Promise<ListFixture>) {
  const { name, bytes } = await file;
  const list = await readStudentList(name, bytes, '2027-01-11');
  const { rows, problems } = reportOf(list);
  return {
    ...list,
    rows,
    problems,
    roll: rows.map((row) => `${row.name} ${row.class_name}`),
    found: list.faults.map(({ kind }, index) =>
      `${kind} ${problems[index]?.column ?? ''}${problems[index]?.row ?? ''}`.trim(),
    ),
  };
}

describe('exports', () => {
  test('EMIS: a sheet per class and no NIS', async () => {
    const { rows, found, unreadColumns } = await read(emisListOf(33));
    expect(rows).toHaveLength(33);
    expect(rows[32]).toEqual({
      name: 'Siswa Contoh 00032',
      nis: null,
      nisn: '0098000032',
      gender: 'P',
      birth_place: 'Garut',
      birth_date: '2010-08-17',
      address: 'Jl. Melati 32',
      grade_level: 11,
      class_name: 'XI-1',
      parents: [{ name: 'Ayah 00032', phone: '080010000032' }],
    });
    expect([found, unreadColumns]).toEqual([[], ['NIK', 'Disabilitas']]);
  });

  test('Dapodik: titles, and a two-row header with Nama four times', async () => {
    const { rows, found } = await read(
      xlsxOf({
        'Daftar Peserta Didik': [
          ['Daftar Peserta Didik'],
          ['Tanggal Unduh: 2026-07-13'],
          'No,Nama,NIPD,NISN,Tanggal Lahir,Telepon,HP,Data Ayah,,Data Ibu,,Data Wali,,Rombel Saat Ini,Rekening Atas Nama'.split(
            ',',
          ),
          ',,,,,,,Nama,Tahun Lahir,Nama,Tanggal Lahir,Nama,Alamat'.split(','),
          [
            1,
            'Zaki',
            '02672',
            91234567,
            new Date('2008-08-24'),
            '0265000111',
            80000000072,
            'Umar',
            1980,
            'Siti',
            '1/2/1982',
            null,
            'Garut',
            'XII MIPA 2',
            'ZAKI',
          ],
        ],
      }),
    );
    expect(rows).toMatchObject([
      {
        name: 'Zaki',
        nis: '02672',
        nisn: '0091234567',
        birth_date: '2008-08-24',
        address: null,
        class_name: 'XII MIPA 2',
        parents: [{ name: 'Umar', phone: '080000000072' }],
      },
    ]);
    expect(found).toEqual([]);
  });

  test('inactive students, sheets with no list and a sheet that repeats the others are not problems', async () => {
    const headings = ['Nama', 'NISN', 'Kelas', 'Status'];
    const list = await read(
      xlsxOf({
        Guru: [
          ['Nama', 'NIP', 'Kelas'],
          ['Ahmad', '1975', 'X-1'],
        ],
        'X-1': [headings, ['Hana', 11, 'X-1', 'Pindahan'], ['Zaki', 12, '', 'Mutasi Keluar']],
        'Tidak Aktif': [headings, ['Hana', 11, 'Kelas 10', '']],
        Semua: [headings, ['Hana', 11, '10.1', 'Aktif']],
      }),
    );
    expect(list).toMatchObject({ roll: ['Hana X-1'], found: [], unreadSheets: ['Guru'] });
    expect(list.inactive).toEqual([
      { name: 'Zaki', sheet: 'X-1', row: 3, status: 'Mutasi Keluar' },
      { name: 'Hana', sheet: 'Tidak Aktif', row: 2, status: 'Tidak Aktif' },
    ]);
  });
});

describe('typed lists', () => {
  test.each([';', ',', '\t'])('cells separated by %j, under a title with commas', async (separator) => {
    const lines = ['KELAS; nama siswa ;No. Induk', '', 'x.1;Hana;00123', ';;', '10 1;Zaki;123'];
    const { rows } = await read(
      csvOf('\ufeffMA Contoh, Jl. Melati, Garut', ...lines.map((line) => line.replaceAll(';', separator))),
    );
    expect(rows.map(({ nis, class_name }) => [nis, class_name])).toEqual([
      ['00123', 'X-1'],
      ['123', 'X-1'],
    ]);
  });

  test('each problem has the row and column that a spreadsheet shows', async () => {
    const { roll, found, problems } = await read(
      csvOf(
        'sep=;',
        'NIS;Nama;Kelas;Tgl Lahir;HP Ortu',
        '00123;"Hana\nSalsabila";X-1;;0812',
        '',
        '00123;Ganda;X-1',
        '2;Tanpa Kelas;',
        '1,312E+17;Rusak;X-1',
        '3;Tanggal;X-1;31/02/2010',
        '4;;X-1',
        ';Tanpa Nomor',
        '5;Tingkat;IX-1',
        '6;Lebih;X-1;;;sel',
      ),
    );
    expect(roll).toEqual(['Hana Salsabila X-1']);
    expect(found).toEqual([
      'bad-phone E2',
      'repeated-number A4',
      'no-class C5',
      'destroyed-number A6',
      'bad-date D7',
      'no-name B8',
      'no-number A9',
      'bad-class C10',
      'extra-cells F11',
    ]);
    expect(problems.filter(({ skipped }) => !skipped)).toMatchObject([{ sheet: 'siswa.csv', row: 2 }]);
  });

  test('a register: classes in titles, repeated headers, numbering, totals and signatures', async () => {
    const section = (title: string, ...students: string[]) => [
      title,
      'Wali Kelas;:;Ahmad Fauzi',
      'Nomor;;;N A M A;Jenis Kelamin;;Nama Orang Tua;;No. HP',
      'Urut;Induk;NISN;;L;P;Ayah;Ibu;',
      '(1);(2);(3);(4);(5);(6);(7);(8);(9)',
      ...students,
      '3;;;;;;;;',
      'Jumlah;;;2;1;1',
      ';;1;Laki-laki',
      ';;;;;;Garut, 13 Juli 2026',
      ';;;Kepala Madrasah;;;Wali Kelas X-9',
      ';;;H. Mahmud Yunus',
      ';NIP. 197501012005011001',
    ];
    const { roll, found, rows } = await read(
      csvOf(
        ...section(
          'DAFTAR SISWA KELAS XI IPA 2 TAHUN PELAJARAN 2026/2027',
          '1;101;;Putri;;v;Umar (Alm);Siti;080000000001',
          '2;102;;Zaki;L',
        ),
        ...section('Kelas / Semester;:;XII-1 / Ganjil', '1;103;91234567;Hana;;P'),
      ),
    );
    expect([roll, found]).toEqual([['Putri XI IPA 2', 'Zaki XI IPA 2', 'Hana XII-1'], []]);
    expect(rows).toMatchObject([
      { nis: '101', gender: 'P', parents: [{ name: 'Siti' }] },
      { gender: 'L' },
      { nisn: '0091234567' },
    ]);
  });

  test('a class comes from the sheet, a line inside the list, a merged cell or several columns', async () => {
    const { roll, found } = await read(
      xlsxOf({
        '10A': [
          ['Nama', 'NIS'],
          ['Alya', 101],
        ],
        'Kelas XI': [
          ['Nama', 'NIS', 'Kelas'],
          ['Bagus', 102, 'B'],
        ],
        Bagian: [['Nama', 'NIS'], ['Kelas X-2'], ['Dewi', 103], ['XII IPS'], ['Fajar', 104]],
        Gabung: [
          ['Kelas', 'Nama', 'NIS'],
          [{ value: 'X-3', rowSpan: 2 }, 'Hana', 105],
          [null, 'Ilham', 106],
          [null, 'Kamila', 107],
        ],
        Kolom: [
          ['Nama', 'NIS', 'Tingkat', 'Jurusan', 'Rombel'],
          ['Laila', 108, 11, 'IPA', 2],
        ],
        'X-5': [['Kelas: X-4'], ['Nama', 'NIS'], ['Naufal', 109]],
      }),
    );
    expect(roll).toEqual([
      'Alya X-A',
      'Bagus XI-B',
      'Dewi X-2',
      'Fajar XII IPS',
      'Hana X-3',
      'Ilham X-3',
      'Laila XI IPA 2',
    ]);
    expect(found).toEqual(['no-class A4', 'two-classes 3']);
  });

  test.each([
    ['"Tempat, Tanggal Lahir"', '"Garut, 17 Agustus 2010"'],
    ['TTL', 'Garut/17-08-2010'],
    ['Tempat/Tgl. Lahir;', 'Garut;17/8/10'],
    ['Tmp Lahir;Tgl Lahir (dd/mm/yyyy)', 'Garut;40407'],
    ['tempat_lahir;tanggal_lahir;bulan_lahir;tahun_lahir', 'Garut;17;Agt;2010'],
    ['Place of birth;Date of birth', 'Garut;August 17, 2010'],
  ])('birth under %s', async (headings, cells) => {
    const { rows } = await read(csvOf(`Nama;NIS;${headings};Kelas`, `Hana;101;${cells};X-1`));
    expect(rows).toMatchObject([{ birth_place: 'Garut', birth_date: '2010-08-17' }]);
  });

  test("each parent's own phone makes an account, and the student's makes none", async () => {
    const { rows } = await read(
      csvOf(
        'Data Siswa;;;;Data Ayah;;Data Ibu;',
        'Nama;NIS / NISN;Kelas;No HP;Nama;No HP;Nama;No. HP/WA',
        'Hana;101 / 0091234567;X-1;080000000001;Umar;+62 800-0000-0002;Siti;80000000003',
        'Zaki;0091234568;X-1;080000000004;-;-;-;belum ada',
      ),
    );
    expect(rows).toMatchObject([
      {
        name: 'Hana',
        nis: '101',
        nisn: '0091234567',
        parents: [
          { name: 'Umar', phone: '080000000002' },
          { name: 'Siti', phone: '080000000003' },
        ],
      },
      { nis: null, nisn: '0091234568', parents: [] },
    ]);
    expect((await read(csvOf('Nama;NIS;Kelas;HP Siswa', 'Hana;101;X-1;080000000001'))).rows[0]?.parents).toEqual([]);
  });

  test('P is a boy in a list that writes P and W', async () => {
    const { rows } = await read(csvOf('Nama;NIS;Kelas;JK', 'Hana;101;X-1;W', 'Zaki;102;X-1;P'));
    expect(rows.map(({ gender }) => gender)).toEqual(['P', 'L']);
  });

  test('what Excel has destroyed is refused, and what it only displays is kept', async () => {
    const { rows, found } = await read(
      xlsxOf({
        Siswa: [
          ['Nama', 'NIS', 'Kelas'],
          ['Angka', 131232060001260000, 'X-1'],
          ['Teks', '131232060001260001', 'X-1'],
          ['Format', { value: 123, format: '00000' }, 'X-1'],
          ['Tanggal', 124, new Date('2026-01-10')],
        ],
      }),
    );
    expect(rows.map(({ nis }) => nis)).toEqual(['131232060001260001', '00123']);
    expect(found).toEqual(['destroyed-number B2', 'became-date C5']);
  });

  test('a name or a remark that resembles a total, a class or a leaver loses nobody', async () => {
    const { roll, found, inactive } = await read(
      csvOf(
        'Kelas XI-1',
        'Nama;NIS;Ket',
        'Sumber Rejeki;101;Lulusan MTs',
        'Xavier',
        'Total Abadi;102;Keluarga tidak mampu',
        'Putri;103',
        'Zaki;104;pindah ke Garut',
        'Putra;1',
        'Putri;2',
        'Jumlah siswa;3',
      ),
    );
    expect([roll, found, inactive.length]).toEqual([
      ['Sumber Rejeki XI-1', 'Total Abadi XI-1', 'Putri XI-1'],
      ['no-number B4'],
      1,
    ]);
  });

  test("a class lasts over an empty numbered row, and ends at a lower grade's title", async () => {
    const { roll, found } = await read(
      csvOf('Kelas XII-1', 'No;Nama;NIS', '10;;', '11;Hana;101', 'Kelas IX-A', '1;Zaki;102'),
    );
    expect([roll, found]).toEqual([['Hana XII-1'], ['no-class 6']]);
  });

  test('sheets keep their classes apart when the rows give only the grade', async () => {
    const sheet = (name: string, nis: number) => [
      ['Nama', 'NIS', 'Kelas'],
      [name, nis, 'X'],
    ];
    const { roll } = await read(xlsxOf({ 'X (Putra)': sheet('Zaki', 101), 'X (Putri)': sheet('Hana', 102) }));
    expect(roll).toEqual(['Zaki X Putra', 'Hana X Putri']);
  });

  test.each([
    ['Nama;NIS;Kelas;Ayah;HP;Ibu;HP'],
    ['Nama;NIS;Kelas;Orang Tua;;;', ';;;Ayah;;Ibu;', ';;;Nama;HP;Nama;HP'],
  ])('each phone goes with its parent under %s', async (...header) => {
    const { rows } = await read(csvOf(...header, 'Hana;101;X-1;Umar;080000000001;Siti;080000000002'));
    expect(rows[0]?.parents).toEqual([
      { name: 'Umar', phone: '080000000001' },
      { name: 'Siti', phone: '080000000002' },
    ]);
  });

  test("a class's sheet with no NIS or NISN column is reported", async () => {
    const { problems } = await read(
      xlsxOf({
        'X-1': [
          ['Nama', 'NIS'],
          ['Hana', 101],
        ],
        'X-2': [[], ['Nama'], ['Zaki']],
      }),
    );
    expect(problems).toMatchObject([{ sheet: 'X-2', row: 2 }]);
  });

  test('a second list beside the first is reported', async () => {
    expect((await read(csvOf('Kelas X-1', 'NIS;Nama;;NIS;Nama', '101;Hana;;102;Zaki'))).found).toEqual([
      'side-by-side E2',
    ]);
  });
});

describe('class columns', () => {
  test.each([
    ['Kelas;Kelas', 'XI;IPA 1'],
    ['Kelas;', 'XI;IPA 1'],
    ['Kelas;Rombel', 'XI IPA;XI IPA 1'],
    ['Tingkat;Rombel', '11.0;IPA 1'],
  ])('%s with the cells %s is one class', async (headings, cells) => {
    const { roll } = await read(csvOf(`Nama;${headings};NIS`, `Hana;${cells};101`));
    expect(roll).toEqual(['Hana XI IPA 1']);
  });

  test.each([
    ['Kelas 2025/2026;Kelas 2026/2027', 'X-1;XI-1'],
    ['Kelas;Kelas Baru', 'X-1;X-2'],
    ['Tingkat;Kelas', '11;X-1'],
  ])('%s with the cells %s is rejected as conflicting', async (headings, cells) => {
    const { faults } = await read(csvOf(`Nama;NIS;${headings}`, `Hana;101;${cells}`));
    expect(faults.map(({ kind }) => kind)).toEqual(['conflicting-classes']);
  });

  test.each(['X1 IPA 1', 'X11 IPS', 'Xl IPA 1', 'Xll-2'])(
    'the grade in %s is rejected as ambiguous',
    async (className) => {
      const { found } = await read(csvOf('Nama;NIS;Kelas', `Hana;101;${className}`));
      expect(found).toEqual(['ambiguous-grade C2']);
    },
  );
});

describe('inactive students', () => {
  test("a deceased parent's status does not skip the student", async () => {
    const { roll } = await read(csvOf('Nama;NIS;Kelas;Nama Ayah;Status', 'Hana;101;X-1;Umar;Meninggal'));
    expect(roll).toEqual(['Hana X-1']);
  });

  test("the student's status is read after a parent's status column", async () => {
    const { inactive } = await read(
      csvOf('Nama;NIS;Kelas;Nama Ayah;Status;Status Siswa', 'Hana;101;X-1;Umar;Hidup;Boyong'),
    );
    expect(inactive).toMatchObject([{ name: 'Hana', status: 'Boyong' }]);
  });

  test.each(['Kelas 10 - Tidak Aktif', 'XII Lulus', 'Daftar Santri Keluar'])(
    'the sheet %s is skipped',
    async (sheet) => {
      const { inactive } = await read(
        xlsxOf({
          [sheet]: [
            ['Nama', 'NIS', 'Kelas'],
            ['Hana', 101, 'X-1'],
          ],
        }),
      );
      expect(inactive).toMatchObject([{ name: 'Hana', status: sheet }]);
    },
  );
});

describe('a file that cannot be read', () => {
  const named = (name: string, bytes: Uint8Array) => ({ name, bytes: Buffer.from(bytes) });
  const listOfSize = (length: number) =>
    csvOf('Nama;NIS;Kelas', Array.from({ length }, (_, index) => `Hana;${index + 1};X-1`).join('\n'));

  test.each<[string, () => ListFixture | Promise<ListFixture>]>([
    ['empty-file', () => csvOf('')],
    ['no-list', () => csvOf('Nama;Kelas', 'Hana;X-1')],
    ['no-students', () => csvOf('Nama;NIS;Kelas')],
    ['open-quote 2', () => csvOf('Nama;NIS;Kelas', '"Hana;1;X-1', 'Zaki;2;X-1')],
    ['not-utf8', () => named('siswa.csv', Buffer.from('Nama;NIS;Kelas\nAndré;1;X-1', 'latin1'))],
    ['old-excel', () => named('siswa.xlsx', Buffer.from('d0cf11e0a1b11ae100000000', 'hex'))],
    ['not-a-spreadsheet', () => named('siswa.pdf', Buffer.from('%PDF-1.7 '))],
    ['not-a-spreadsheet', async () => named('siswa.xlsx', (await emisListOf(1)).bytes.subarray(0, 900))],
    ['too-large', () => named('siswa.csv', new Uint8Array(10 * 1024 * 1024 + 1))],
    ['too-many-rows', () => listOfSize(20_001)],
    [
      'too-large-unpacked',
      () => named('siswa.xlsx', zipSync({ 'sheet.xml': new Uint8Array(101 * 1024 * 1024) }, { level: 1 })),
    ],
    [
      'stray-cell',
      () => xlsxOf({ Siswa: [[...Array<null>(9000).fill(null), 'x'], ...Array<string[]>(600).fill(['x'])] }),
    ],
  ])('gets one problem: %s', async (fault, file) => {
    expect(await read(file())).toMatchObject({ rows: [], found: [fault] });
  });

  test('20,000 rows are within the limit', async () => {
    expect((await read(listOfSize(20_000))).rows).toHaveLength(20_000);
  });
});
