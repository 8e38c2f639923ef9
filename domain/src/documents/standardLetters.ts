import type { LetterKind, LetterTemplate } from './records';

const OPENING = `Yang bertanda tangan di bawah ini, Kepala {madrasah}, menerangkan bahwa:

Nama: {nama}
NIS / NISN: {nomor_induk}
Tempat, tanggal lahir: {tempat_lahir}, {tanggal_lahir}
Kelas: {kelas}`;

const CLOSING = `Surat keterangan ini diberikan untuk keperluan {keperluan}.

Demikian surat keterangan ini dibuat dengan sebenarnya, untuk dipergunakan sebagaimana mestinya.`;

/** In use until staff save wording of their own. */
export const STANDARD_LETTERS: Record<LetterKind, LetterTemplate> = {
  enrolment: {
    id: 'enrolment',
    title: 'Surat Keterangan Aktif',
    code: 'SKA',
    wording: `${OPENING}

adalah benar siswa {madrasah} yang aktif belajar pada semester {semester} tahun ajaran {tahun_ajaran}.

${CLOSING}`,
    revision: 0,
  },
  conduct: {
    id: 'conduct',
    title: 'Surat Keterangan Berkelakuan Baik',
    code: 'SKBB',
    wording: `${OPENING}

selama menjadi siswa {madrasah} berkelakuan baik dan menaati tata tertib madrasah.

${CLOSING}`,
    revision: 0,
  },
};
