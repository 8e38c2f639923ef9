import { lettersOf } from './cells';

const STUDENT =
  '(?:calon)?(?:siswai?|siswi|pesertadidik|peserta|murid|pelajar|santri(?:wati)?|anak|students?|(?<!ni)pd)(?:baru)?';
const NUMBER = '(?:no|nomor|nomer|number)';
const NAME = '(?:namanama|nama|nm|name)(?:lengkap)?';
const DATE = '(?:tanggal|tgl)';
const PLACE = '(?:tempat|tmpt|tmp|tpt|kota)';
const BIRTH = '(?:lahir|lhr|kelahiran)';
const PHONE = `${NUMBER}?(?:(?:hp|handphone|ponsel|seluler|wa|whatsapp|telepon|telpon|telp|tlp|tel|kontak|phone|mobile|contact)(?:atau)?)+(?:(?:yang|yg)?(?:aktif|(?:bisa|dapat)dihubungi)|${NUMBER})?`;
const FATHER = '(?:ayah|bapak|bpk|fathers?)(?:kandung)?';
const MOTHER = '(?:ibu|bunda|mothers?)(?:kandung)?';
const GUARDIAN = '(?:wali|guardians?)';
const PARENT = '(?:orangtua|ortu|ayahibu|parents?)(?:(?:atau)?wali|guardian)?|ayahwali';

const nameOf = (who: string) => `(?:${NAME})?(?:orangtua|ortu)??(?:${who})(?:${NAME})?`;
const phoneOf = (who: string) => `${PHONE}(?:orangtua|ortu)??(?:${who})(?:${PHONE}|aktif)?|(?:nama)?(?:${who})${PHONE}`;

/** Tried in this order on a heading's letters, once words such as "siswa" and "data" are dropped. */
const SPELLINGS = {
  serial: `${NUMBER}(?:urut|absen)?|urut`,
  name: `(?:full)?${NAME}(?:sesuai\\w+)?`,
  nis: `${NUMBER}?(?:nis|nipd|induk|stambuk|stb)(?:lokal|sekolah|nism?|nipd)?`,
  nism: `${NUMBER}?(?:nism|(?:nis|induk)madrasah)`,
  nisn: `${NUMBER}?(?:nisn|(?:nis|induk)nasional)`,
  nisThenNisn: `${NUMBER}?(?:nism?|nipd|induk)(?:dan|atau)?nisn`,
  nisnThenNis: 'nisn(?:dan|atau)?(?:nism?|nipd)',
  gender: '(?:j|jenis|jns|jen)?kelamin(?:lp)?|jk|(?:j|jenis|jns|jen)kel|lp|pl|lkpr|gender|sex',
  male: 'l|lk|lakilaki',
  female: 'p|pr|perempuan',
  birthPlace: `${PLACE}${BIRTH}|${BIRTH}${PLACE}|tempat|birthplace|placeofbirth`,
  birthDate: `${DATE}(?:bulantahun|blnthn)?${BIRTH}(?:[dmy]+|${DATE})?|${BIRTH}${DATE}?|birthdate|birthday|dateofbirth|dob`,
  birthMonth: `${DATE}?${BIRTH}(?:bulan|bln)|(?:bulan|bln)${BIRTH}`,
  birthYear: `${DATE}?${BIRTH}(?:tahun|thn|th)|(?:tahun|thn|th)${BIRTH}`,
  birth: `ttl|${PLACE}${BIRTH}?(?:dan)?${DATE}${BIRTH}`,
  grade: '(?:tingkat|tk|jenjang)(?:kelas|pendidikan)?|grade(?:level)?',
  class:
    '(?:nama|ruang)?(?:kelas|kls|class)(?:name|rombel|jurusan|saatini|sekarang|baru|aktif)?|tingkat(?:kelas)?rombel',
  group: '(?:nama)?(?:rombel|rombonganbelajar|(?:kelas)?paralel)(?:kelas|saatini|sekarang)?',
  stream: 'jurusan|peminatan|program(?:studi|peminatan)?',
  address: '(?:alamat|address)(?:lengkap|rumah|tinggal|tempattinggal|domisili|sesuaikk)?',
  status: 'status(?:aktif|keaktifan)?|keaktifan|aktif',
  remark: 'ket|keterangan',
  fatherName: nameOf(FATHER),
  motherName: nameOf(MOTHER),
  parentName: nameOf(PARENT),
  guardianName: nameOf(GUARDIAN),
  fatherPhone: phoneOf(FATHER),
  motherPhone: phoneOf(MOTHER),
  parentPhone: phoneOf(PARENT),
  guardianPhone: phoneOf(GUARDIAN),
  phone: PHONE,
};

export type Field = keyof typeof SPELLINGS;

const PATTERNS = Object.entries(SPELLINGS).map(
  ([field, spelling]) => [field as Field, new RegExp(`^(?:${spelling})$`)] as const,
);
const OF_STUDENT = new RegExp(STUDENT, 'g');
const FILLER = /^(?:data|biodata|identitas|informasi)/;
const RELATIVE = new RegExp(`^(?:${nameOf([FATHER, MOTHER, GUARDIAN, PARENT].join('|'))})$`);
const LONGEST_HEADING = 80;

const normalizeHeading = (heading: string) => lettersOf(heading).replace(FILLER, '').replace(OF_STUDENT, '');

function matchField(heading: string): Field | undefined {
  const normalized = normalizeHeading(heading);
  const letters = lettersOf(heading);
  if (!normalized) return letters && !FILLER.test(letters) ? 'name' : undefined;
  if (['id', 'number'].includes(normalized) && letters !== normalized) return 'nis';
  const field = PATTERNS.find(([, pattern]) => pattern.test(normalized))?.[0];
  // "HP Siswa" must not become a parent's login identifier.
  return field === 'phone' && normalized !== letters ? undefined : field;
}

/** What a column holds. A note in brackets counts only if it means something, as in `Nama (Ayah)`. */
export const fieldOf = (heading: string): Field | undefined =>
  heading && heading.length <= LONGEST_HEADING
    ? (matchField(heading) ?? matchField(heading.replace(/\((?!siswa).*?\)/gi, '')))
    : undefined;

/** Such as `Data Ayah`, under which `Nama` and `Tanggal Lahir` are not the student's. */
export const isAboutRelative = (heading: string): boolean => RELATIVE.test(normalizeHeading(heading));
