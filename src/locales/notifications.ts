const id = {
  title: 'Pesan masuk',
  allRead: 'Semua sudah dibaca',
  readAll: 'Tandai semua dibaca',
  unread: 'Baru',
  empty: 'Belum ada pesan',
  emptyHint: 'Pengumuman dan pemberitahuan dari madrasah akan muncul di sini.',
  errors: {},
};

const en: typeof id = {
  title: 'Inbox',
  allRead: 'Everything is read',
  readAll: 'Mark all as read',
  unread: 'New',
  empty: 'No messages yet',
  emptyHint: 'Announcements and notices from the madrasah will appear here.',
  errors: {},
};

export const notifications = { id, en };
