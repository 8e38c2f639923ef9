import writeExcelFile, { type SheetData } from 'write-excel-file/node';

export interface ListFixture {
  name: string;
  bytes: Buffer;
}

export const csvOf = (...lines: string[]): ListFixture => ({
  name: 'siswa.csv',
  bytes: Buffer.from(lines.join('\r\n')),
});

export async function xlsxOf(sheets: Record<string, SheetData>): Promise<ListFixture> {
  const workbook = Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' }));
  return { name: 'siswa.xlsx', bytes: await writeExcelFile(workbook).toBuffer() };
}

/** As the import commands take it. */
export const toFileInput = ({ name, bytes }: ListFixture) => ({
  file: new Blob([Buffer.from(bytes)]),
  file_name: name,
});

const EMIS_HEADINGS =
  'No,Nama Lengkap,NISN,NIK,Tempat Lahir,Tanggal Lahir,Tingkat - Rombel,Status,Jenis Kelamin,Alamat,No Telepon,Disabilitas,Nama Ayah Kandung,Nama Ibu Kandung';

/** A sheet per class of 32, as EMIS exports them. Every twentieth student is the sibling of the one before. */
export function emisListOf(count: number): Promise<ListFixture> {
  const sheets: Record<string, SheetData> = {};
  for (let index = 0; index < count; index++) {
    const room = Math.floor(index / 32);
    const className = `Kelas ${10 + (room % 3)} - ${String(Math.floor(room / 3) + 1).padStart(2, '0')}`;
    const [own, family] = [index, index % 20 === 10 ? index - 1 : index].map((number) =>
      String(number).padStart(5, '0'),
    );
    (sheets[className] ??= [EMIS_HEADINGS.split(',')]).push([
      (index % 32) + 1,
      `Siswa Contoh ${own}`,
      `00980${own}`,
      `'99990000000${own}`,
      'Garut',
      '2010-08-17',
      className,
      'Aktif',
      index % 2 ? 'Laki-laki' : 'Perempuan',
      `Jl. Melati ${index}`,
      `0800100${family}`,
      'Tunarungu',
      `Ayah ${family}`,
      `Ibu ${family}`,
    ]);
  }
  return xlsxOf(sheets);
}
