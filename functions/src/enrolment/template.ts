import type { Handler } from '../core/topic';
import { spreadsheetFile } from '../print';

const COLUMNS: [header: string, width: number, example: string, note: string][] = [
  ['Nama Lengkap', 32, 'Aisyah Putri', 'Wajib diisi.'],
  ['NIS', 20, '00123', 'Isi NIS, NISN, atau keduanya. Siswa masuk dengan nomor ini.'],
  ['NISN', 14, '0091234567', '10 angka.'],
  ['Kelas', 12, 'X-1', 'Wajib diisi, diawali X, XI, atau XII. Kelas baru dibuat otomatis.'],
  ['L/P', 6, 'P', 'L untuk laki-laki, P untuk perempuan.'],
  ['Tempat Lahir', 18, 'Garut', 'Dipakai pada surat keterangan.'],
  ['Tanggal Lahir', 18, '17/08/2010', 'Tanggal dahulu, lalu bulan dan tahun.'],
  ['Alamat', 36, 'Jl. Melati 5', ''],
  ['Nama Ayah', 24, 'Abdul Hakim', ''],
  ['HP Ayah', 16, '08…', 'Setiap nomor HP menjadi satu akun orang tua. Cukup isi salah satu.'],
  ['Nama Ibu', 24, 'Siti Aminah', ''],
  ['HP Ibu', 16, '08…', 'Untuk kakak beradik, tulis nama dan nomor yang sama.'],
  ['Nama Wali', 24, '', 'Isi jika siswa diasuh wali.'],
  ['HP Wali', 16, '', ''],
];
// Empty cells carry the text format, so that Excel keeps leading zeros and long numbers.
const PREPARED_ROWS = 1500;

export const makeImportTemplate: Handler<'makeImportTemplate'> = () =>
  spreadsheetFile(
    'Templat daftar siswa',
    {
      name: 'Siswa',
      columns: COLUMNS.map(([header, width]) => ({ header, width })),
      rows: Array.from({ length: PREPARED_ROWS }, () => COLUMNS.map(() => null)),
    },
    {
      name: 'Petunjuk',
      columns: [
        { header: 'Kolom', width: 18 },
        { header: 'Contoh', width: 18 },
        { header: 'Keterangan', width: 70 },
      ],
      rows: COLUMNS.map(([header, , example, note]) => [header, example, note]),
    },
  );
