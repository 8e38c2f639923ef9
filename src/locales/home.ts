const id = {
  greeting: "Assalamu'alaikum,",
  openProfile: 'Buka profil',
  menu: 'Menu',
  groups: { learning: 'Pembelajaran', finance: 'Keuangan', office: 'Kesiswaan dan surat', setup: 'Data madrasah' },
  run: { cut: 'Ada proses yang belum selesai', resume: 'Lanjutkan proses' },
  crash: {
    title: 'Halaman ini gagal ditampilkan',
    hint: 'Data dan draf Anda aman. Hubungi tata usaha jika ini terulang.',
    leave: 'Kembali ke aplikasi',
  },
};

const en: typeof id = {
  greeting: "Assalamu'alaikum,",
  openProfile: 'Open profile',
  menu: 'Menu',
  groups: { learning: 'Teaching', finance: 'Finance', office: 'Records and letters', setup: 'School data' },
  run: { cut: 'A job has not finished', resume: 'Resume the job' },
  crash: {
    title: 'This page could not be shown',
    hint: 'Your data and drafts are safe. Contact the administration if it happens again.',
    leave: 'Back to the app',
  },
};

export const home = { id, en };
