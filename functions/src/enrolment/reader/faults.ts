import { STUDENT_LIST_LIMITS, type Language, type ListProblem } from '@rehal/domain';

const { megabytes, rows, unpackedMegabytes } = STUDENT_LIST_LIMITS;

/** Each names the cause and one action. They live on the server, since the command line prints them too. */
const SENTENCES = {
  'too-large': {
    id: `Berkas lebih dari ${megabytes} MB. Salin daftarnya saja ke berkas baru.`,
    en: `The file is over ${megabytes} MB. Copy just the list into a new file.`,
  },
  'too-large-unpacked': {
    id: `Isi berkas lebih dari ${unpackedMegabytes} MB setelah dibuka. Salin daftarnya saja ke berkas baru.`,
    en: `The file is over ${unpackedMegabytes} MB once unpacked. Copy just the list into a new file.`,
  },
  'too-many-rows': {
    id: `Berkas berisi lebih dari ${rows.toLocaleString('id')} baris. Bagi menjadi beberapa berkas.`,
    en: `The file has over ${rows.toLocaleString('en')} rows. Split it into several files.`,
  },
  'stray-cell': {
    id: 'Ada sel terisi yang jauh di luar daftar. Salin daftarnya saja ke berkas baru.',
    en: 'A cell far outside the list is filled in. Copy just the list into a new file.',
  },
  'empty-file': {
    id: 'Berkas ini kosong. Unduh atau simpan daftarnya sekali lagi.',
    en: 'The file is empty. Download or save the list again.',
  },
  'old-excel': {
    id: 'Berkas ini berformat Excel lama (.xls) atau dikunci kata sandi. Simpan sebagai .xlsx tanpa kata sandi.',
    en: 'This is an old Excel file (.xls), or it has a password. Save it as .xlsx without a password.',
  },
  'not-a-spreadsheet': {
    id: 'Berkas ini rusak atau bukan XLSX maupun CSV. Buka di Excel, lalu simpan sebagai .xlsx.',
    en: 'The file is damaged, or is neither XLSX nor CSV. Open it in Excel and save it as .xlsx.',
  },
  'not-utf8': {
    id: 'Huruf di berkas ini tidak tersimpan sebagai UTF-8. Simpan sebagai .xlsx atau "CSV UTF-8".',
    en: 'The text in this file is not encoded as UTF-8. Save it as .xlsx or "CSV UTF-8".',
  },
  'open-quote': {
    id: 'Tanda petik (") di baris ini membuat baris berikutnya tidak terbaca. Hapus tanda petik itu.',
    en: 'A quotation mark (") in this row makes the rows after it unreadable. Remove it.',
  },
  'no-list': {
    id: 'Tidak ada baris judul dengan kolom Nama serta kolom NIS atau NISN. Beri judul kolom seperti di templat.',
    en: 'No header row has both a name column (Nama) and a NIS or NISN column. Head the columns as in the template.',
  },
  'no-students': {
    id: 'Tidak ada siswa di bawah judul kolom. Isi daftarnya dahulu.',
    en: 'There are no students under the headings. Fill in the list first.',
  },
  'side-by-side': {
    id: 'Ada daftar kedua di samping daftar pertama, dan daftar itu tidak dibaca. Pindahkan ke lembar sendiri.',
    en: 'A second list stands beside the first, and is not read. Move it to a sheet of its own.',
  },
  'extra-cells': {
    id: 'Baris ini punya lebih banyak sel daripada judul kolom. Hapus tanda pemisah yang berlebih.',
    en: 'This row has more cells than there are headings. Remove the extra separator.',
  },
  'no-name': { id: 'Nama siswa kosong. Isi namanya.', en: "The student's name is missing. Fill it in." },
  'too-long': {
    id: 'Isinya lebih dari {value} karakter. Persingkat.',
    en: 'This is over {value} characters. Shorten it.',
  },
  'no-number': {
    id: 'NIS dan NISN kosong, padahal siswa masuk dengan nomor itu. Isi salah satunya.',
    en: 'There is no NIS or NISN, which the student signs in with. Fill in one of them.',
  },
  'destroyed-number': {
    id: 'Nomor {value} sudah kehilangan angka karena dibulatkan Excel. Ubah format sel menjadi Teks, lalu ketik ulang.',
    en: 'Excel has rounded the number {value} and lost its digits. Format the cell as Text and type it again.',
  },
  'became-date': {
    id: 'Excel sudah mengubah isian ini menjadi tanggal ({value}). Ubah format sel menjadi Teks, lalu ketik ulang.',
    en: 'Excel has turned this into a date ({value}). Format the cell as Text and type it again.',
  },
  'bad-nis': {
    id: '"{value}" bukan NIS. Tulis nomornya saja.',
    en: '"{value}" is not a NIS. Write the number alone.',
  },
  'bad-nisn': {
    id: '"{value}" bukan NISN. Tulis 10 angkanya saja.',
    en: '"{value}" is not a NISN. Write its 10 digits alone.',
  },
  'repeated-number': {
    id: 'Nomor {value} sudah dipakai {name} di baris {row} ({sheet}). Perbaiki salah satunya.',
    en: 'The number {value} is a duplicate: {name} has it in row {row} ({sheet}). Correct one of them.',
  },
  'no-class': {
    id: 'Kelas kosong. Isi di kolom Kelas, misalnya X-1.',
    en: 'The class is missing. Give it in a Kelas column, such as X-1.',
  },
  'bad-class': {
    id: 'Kelas "{value}" tidak diawali tingkat X, XI, atau XII. Tulis seperti X-1 atau XI IPA 2.',
    en: 'The class "{value}" does not start with grade X, XI or XII. Write it like X-1 or XI IPA 2.',
  },
  'ambiguous-grade': {
    id: 'Tingkat pada kelas "{value}" bisa berarti X, XI, atau XII. Tulis seperti XI IPA 1 (huruf I) atau X-1 IPA.',
    en: 'The grade in "{value}" could be X, XI or XII. Write it like XI IPA 1 (with the letter I) or X-1 IPA.',
  },
  'conflicting-classes': {
    id: 'Baris ini menyebut kelas yang berbeda: {value}. Sisakan kelas tahun ini saja.',
    en: "This row names different classes: {value}. Keep only this year's class.",
  },
  'two-classes': {
    id: 'Judul menyebut kelas {value}, tetapi nama lembarnya {name}. Samakan keduanya.',
    en: 'The title says class {value}, but the sheet is named {name}. Make the two agree.',
  },
  'bad-date': {
    id: 'Tanggal lahir "{value}" tidak ada atau tidak terbaca. Tulis seperti 17 Agustus 2010.',
    en: 'The birth date "{value}" does not exist or cannot be read. Write it like 17 Agustus 2010.',
  },
  'unlikely-date': {
    id: '"{value}" tidak mungkin tanggal lahir siswa. Periksa tahunnya.',
    en: '"{value}" cannot be a student\'s birth date. Check its year.',
  },
  'ambiguous-date': {
    id: 'Daftar ini mencampur urutan tanggal dan bulan, jadi "{value}" bermakna ganda. Tulis nama bulannya.',
    en: 'This list mixes day-first and month-first dates, so "{value}" is ambiguous. Write the month as a word.',
  },
  'bad-gender': {
    id: 'Jenis kelamin "{value}" tidak dikenal, jadi tidak disimpan. Tulis L atau P.',
    en: 'The gender "{value}" is not known, so it is left out. Write L or P.',
  },
  'bad-phone': {
    id: '"{value}" bukan nomor HP, jadi akun orang tua tidak dibuat. Tulis nomor lengkap yang diawali 08.',
    en: '"{value}" is not a mobile number, so no parent account is made. Write the whole number, starting with 08.',
  },
  'number-taken': {
    id: 'Nomor {value} sudah dipakai {name} di Rehal. Periksa nomornya.',
    en: 'The number {value} already belongs to {name} in Rehal. Check the number.',
  },
  'enrolled-under-other-number': {
    id: '{name} tampaknya sudah terdaftar dengan {value}. Cantumkan nomor itu di baris ini.',
    en: '{name} seems to be enrolled already, under {value}. Put that number in this row.',
  },
  'has-left': {
    id: '{name} tercatat sudah keluar. Jika masih bersekolah, aktifkan lagi di menu Siswa.',
    en: '{name} is recorded as having left. If they still attend, bring them back under Students.',
  },
  'phone-taken': {
    id: 'Nomor {value} milik {name}, yang bukan akun orang tua aktif, jadi tidak ditautkan. Periksa akun itu.',
    en: 'The number {value} belongs to {name}, who is not an active parent, so it is not linked. Check that account.',
  },
  'phone-of-many': {
    id: 'Nomor {value} tercantum untuk {count} siswa, jadi tidak ditautkan. Isi nomor orang tua siswa ini.',
    en: "The number {value} is given for {count} students, so it is not linked. Give this student's own parent's number.",
  },
  'parent-has-other-phone': {
    id: '{name} sudah punya akun dengan {value}, jadi nomor ini tidak dipakai. Ganti nomornya di akun itu jika perlu.',
    en: '{name} already has an account under {value}, so this number is not used. Change it on that account if needed.',
  },
} satisfies Record<string, Record<Language, string>>;

const LONGEST_QUOTE = 60;

/** `row` counts from 1 and `column` from 0. */
export interface Place {
  sheet?: string;
  row?: number;
  column?: number;
}

/** Something wrong in a student list. Thrown, it costs the row, or the file if no row is being read. */
export class ListFault extends Error {
  readonly kind: keyof typeof SENTENCES;
  readonly facts: Record<string, string | number>;
  place: Place = {};

  constructor(kind: keyof typeof SENTENCES, facts: Record<string, string | number> = {}) {
    super(kind);
    this.kind = kind;
    this.facts = facts;
  }

  get costsOnlyTheCell(): boolean {
    return ['bad-gender', 'bad-phone', 'phone-taken', 'phone-of-many', 'parent-has-other-phone'].includes(this.kind);
  }

  at(place: Place): this {
    this.place = { ...place, ...this.place };
    return this;
  }
}

const columnLetters = (index: number): string =>
  (index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

export function describeFault({ kind, facts, place, costsOnlyTheCell }: ListFault, language: Language): ListProblem {
  const message = SENTENCES[kind][language].replace(/\{(\w+)\}/g, (_, name: string) =>
    String(facts[name]).slice(0, LONGEST_QUOTE),
  );
  return {
    sheet: place.sheet ?? null,
    row: place.row ?? null,
    column: place.column === undefined ? null : columnLetters(place.column),
    message,
    skipped: !costsOnlyTheCell,
  };
}
