const id = {
  title: 'Kalender',
  view: 'Tampilan',
  views: { events: 'Acara', week: 'Jadwal pelajaran' },
  ofMonth: 'Acara {{month}}',
  wholeMonth: 'Sebulan',
  wholeSchool: 'Semua kelas',
  empty: 'Tidak ada acara',
  emptyHint: 'Ujian, libur, dan kegiatan madrasah muncul di sini.',
  kinds: { academic: 'Akademik', holiday: 'Libur', activity: 'Kegiatan', exam: 'Ujian' },
  add: 'Tambah acara',
  edit: 'Ubah acara',
  kind: 'Jenis',
  holidayHint: 'Pada hari libur tidak ada pelajaran, presensi, dan agenda.',
  start: 'Mulai',
  end: 'Sampai',
  classes: 'Khusus kelas',
  classesHint: 'Biarkan kosong jika untuk semua kelas.',
  removal: {
    action: 'Hapus acara',
    title: 'Hapus acara ini?',
    body: '“{{title}}” hilang dari kalender semua orang.',
  },
  week: {
    previous: 'Pekan sebelumnya',
    next: 'Pekan berikutnya',
    empty: 'Tidak ada pelajaran pekan ini',
    emptyHint: 'Jadwal muncul di sini setelah disusun oleh tata usaha.',
  },
  errors: {
    'event-too-long': 'Acara ini lebih dari {{max}} hari. Periksa tahun pada kedua tanggalnya.',
  },
};

const en: typeof id = {
  title: 'Calendar',
  view: 'View',
  views: { events: 'Events', week: 'Timetable' },
  ofMonth: 'Events in {{month}}',
  wholeMonth: 'Whole month',
  wholeSchool: 'All classes',
  empty: 'No events',
  emptyHint: "The school's exams, holidays and activities appear here.",
  kinds: { academic: 'Academic', holiday: 'Holiday', activity: 'Activity', exam: 'Exam' },
  add: 'Add an event',
  edit: 'Edit event',
  kind: 'Type',
  holidayHint: 'A holiday has no lessons, attendance or agenda.',
  start: 'Starts',
  end: 'Ends',
  classes: 'Only for classes',
  classesHint: 'Leave empty for all classes.',
  removal: {
    action: 'Delete event',
    title: 'Delete this event?',
    body: "“{{title}}” leaves everyone's calendar.",
  },
  week: {
    previous: 'Previous week',
    next: 'Next week',
    empty: 'No lessons this week',
    emptyHint: 'The timetable appears here once the administration has set it.',
  },
  errors: {
    'event-too-long': 'This event lasts more than {{max}} days. Check the year of both dates.',
  },
};

export const calendar = { id, en };
