const id = {
  signIn: {
    greeting: "Assalamu'alaikum,",
    blessing: 'semoga harimu berkah.',
    identifier: 'Nomor induk, nomor HP, atau email',
    password: 'Kata sandi',
    enter: 'Masuk',
    issued: 'Akun dibuat oleh madrasah. Belum punya? Hubungi tata usaha.',
  },
  signOut: 'Keluar',
  reset: {
    title: 'Lupa kata sandi',
    hint: 'Tautan untuk membuat kata sandi baru dikirim ke email akun Anda.',
    send: 'Kirim tautan',
    mail: 'Tautan sudah dikirim. Periksa email Anda, termasuk folder spam.',
    office: 'Akun ini tidak bisa diatur ulang lewat email. Minta kata sandi sementara ke tata usaha.',
  },
  password: {
    change: 'Ganti kata sandi',
    changed: 'Kata sandi sudah diganti',
    current: 'Kata sandi saat ini',
    new: 'Kata sandi baru',
    again: 'Ulangi kata sandi baru',
    rule: 'Paling sedikit 8 karakter.',
    first: 'Buat kata sandi Anda',
    firstHint: 'Kata sandi dari madrasah hanya sementara. Buat yang baru, yang hanya Anda ketahui.',
  },
  profile: {
    children: 'Anak',
    settings: 'Pengaturan',
    role: 'Tampil sebagai',
    language: 'Bahasa',
    leaveTitle: 'Keluar dari Rehal?',
    leaveBody: 'Draf Anda tetap tersimpan di perangkat ini sampai Anda masuk lagi.',
  },
  errors: {
    'account-not-found': 'Akun tidak ditemukan. Hubungi tata usaha madrasah.',
    'wrong-password': 'Kata sandi salah. Ketik ulang dengan teliti.',
    'too-many-attempts': 'Terlalu banyak percobaan. Coba lagi dalam satu jam.',
    'passwords-differ': 'Kedua kata sandi berbeda. Ketik ulang.',
    'password-unchanged': 'Ini sama dengan kata sandi lama. Pilih yang lain.',
  },
};

const en: typeof id = {
  signIn: {
    greeting: "Assalamu'alaikum,",
    blessing: 'peace be with you.',
    identifier: 'School number, phone or e-mail',
    password: 'Password',
    enter: 'Sign in',
    issued: 'The school issues every account. No account yet? Contact the administration.',
  },
  signOut: 'Sign out',
  reset: {
    title: 'Forgot password',
    hint: "A link for choosing a new password goes to your account's e-mail.",
    send: 'Send the link',
    mail: 'The link has been sent. Check your e-mail, and its spam folder.',
    office: 'This account cannot be reset by e-mail. Ask the administration for a temporary password.',
  },
  password: {
    change: 'Change password',
    changed: 'Password changed',
    current: 'Current password',
    new: 'New password',
    again: 'Repeat the new password',
    rule: 'At least 8 characters.',
    first: 'Choose your password',
    firstHint: 'The password from the school is temporary. Choose one that only you know.',
  },
  profile: {
    children: 'Children',
    settings: 'Settings',
    role: 'View as',
    language: 'Language',
    leaveTitle: 'Sign out of Rehal?',
    leaveBody: 'Your drafts stay on this device until you sign in again.',
  },
  errors: {
    'account-not-found': 'Account not found. Contact the administration.',
    'wrong-password': 'The password is wrong. Type it again.',
    'too-many-attempts': 'Too many attempts. Try again in an hour.',
    'passwords-differ': 'The two passwords differ. Type them again.',
    'password-unchanged': 'This is the same as the old password. Choose another.',
  },
};

export const accounts = { id, en };
