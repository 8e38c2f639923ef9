const BOYS =
  'Ahmad Bagus Daffa Fajar Farhan Hafiz Ilham Irfan Luthfi Naufal Rafi Ridwan Rizki Syamil Wildan Yusuf Zaki'.split(
    ' ',
  );
const GIRLS =
  'Alya Annisa Dewi Fatimah Hana Intan Kamila Laila Nabila Najwa Nurul Rahma Salma Syifa Ulfa Wardah Zahra'.split(' ');
const BOYS_SECOND =
  'Maulana Hidayat Ramadhan Saputra Firdaus Nugroho Setiawan Mubarok Pratama Anshori Wibowo Habibi Siregar'.split(' ');
const GIRLS_SECOND =
  'Azizah Lestari Salsabila Maharani Fitriani Khairunnisa Aulia Hasanah Safitri Amalia Utami Rohmah Nasution'.split(
    ' ',
  );

/** A repeatable choice, so that the demo school is the same on every machine. */
export function pickFrom<T>(choices: readonly T[], index: number): T {
  const choice = choices[index % choices.length];
  if (choice === undefined) throw new Error('There is nothing to pick from.');
  return choice;
}

export const inventName = (gender: 'L' | 'P', index: number): string =>
  gender === 'L'
    ? `${pickFrom(BOYS, index)} ${pickFrom(BOYS_SECOND, index)}`
    : `${pickFrom(GIRLS, index)} ${pickFrom(GIRLS_SECOND, index)}`;
