export const TOPICS_BY_SUBJECT: Record<string, string[]> = {
  Fikih: [
    'Zakat mal dan nisabnya',
    'Haji dan umrah',
    'Kurban dan akikah',
    'Jual beli dan khiyar',
    'Pengurusan jenazah',
  ],
  "Al-Qur'an Hadis": [
    "Sejarah pembukuan Al-Qur'an",
    'Sanad, matan, dan rawi',
    'Hadis tentang menuntut ilmu',
    'Kandungan Al-Hujurat 10–13',
  ],
  Matematika: ['Barisan dan deret', 'Fungsi kuadrat', 'Perbandingan trigonometri', 'Peluang kejadian majemuk'],
  Fisika: ['Gerak lurus berubah beraturan', 'Hukum Newton', 'Usaha dan energi', 'Fluida statis'],
  'Bahasa Arab': ["Fi'il madhi dan mudhari'", 'Jumlah ismiyah', 'Hiwar tentang hobi (الهواية)', "Na'at dan man'ut"],
  'Bahasa Inggris': ['Recount text', 'Asking for and giving opinions', 'Passive voice', 'Analytical exposition'],
  'Bahasa Indonesia': [
    'Teks laporan hasil observasi',
    'Teks negosiasi',
    'Unsur intrinsik cerpen',
    'Menulis karya ilmiah',
  ],
  'Sejarah Kebudayaan Islam': ['Dakwah periode Madinah', 'Khulafaur Rasyidin', 'Daulah Abbasiyah', 'Dakwah Wali Sanga'],
  Biologi: ['Keanekaragaman hayati', 'Struktur dan fungsi sel', 'Sistem peredaran darah', 'Ekosistem'],
  Kimia: ['Struktur atom', 'Ikatan kimia', 'Konsep mol', 'Larutan asam dan basa'],
  'Akidah Akhlak': [
    'Sifat wajib Allah',
    'Asmaul husna',
    'Adab kepada orang tua dan guru',
    'Menghindari riya dan hasad',
  ],
  Ekonomi: ['Kelangkaan dan skala prioritas', 'Permintaan dan penawaran', 'Lembaga keuangan syariah', 'Inflasi'],
};

/** A topic takes one lesson for each of these. */
export const LESSON_STAGES = [
  { name: 'pengantar', material: 'Penjelasan konsep dasar di papan tulis, dilanjutkan tanya jawab dan merangkum.' },
  {
    name: 'diskusi',
    material: 'Diskusi kelompok dengan lembar kerja. Tiap kelompok menyampaikan hasilnya di depan kelas.',
  },
  { name: 'latihan', material: 'Latihan soal dari buku paket, dibahas bersama, lalu ditutup dengan kuis singkat.' },
];

export const LESSON_NOTES = [
  '',
  'Tugas rumah: latihan nomor 1 sampai 5.',
  '',
  'Beberapa siswa masih perlu pendampingan.',
  '',
  'Waktu tidak cukup; dilanjutkan pertemuan berikutnya.',
  '',
];
