const id = {
  title: 'Pesan masuk',
  allRead: 'Semua sudah dibaca',
  readAll: 'Tandai semua dibaca',
  unread: 'Baru',
  empty: 'Belum ada pesan',
  emptyHint: 'Kabar tentang kehadiran, tagihan, dan pengumuman akan muncul di sini.',
  errors: {},
};

const en: typeof id = {
  title: 'Inbox',
  allRead: 'Everything is read',
  readAll: 'Mark all as read',
  unread: 'New',
  empty: 'No messages yet',
  emptyHint: 'News of attendance, bills and announcements will appear here.',
  errors: {},
};

export const notifications = { id, en };
