import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  saved: 'Pengaturan disimpan',
  school: 'Pondok',
  profile: 'Nama dan logo pondok',
  display: 'Tampilan',
  language: 'Bahasa',
  deviceLanguage: 'Otomatis',
  theme: 'Tema',
  themes: {
    system: 'Sistem',
    light: 'Terang',
    dark: 'Gelap',
  },
  data: 'Data',
  backup: 'Cadangkan',
  backupSubtitle: 'Simpan semua data ke satu file',
  restore: 'Pulihkan',
  restoreSubtitle: 'Ganti data dengan file cadangan',
  security: 'Keamanan',
  changePassword: 'Ganti password',
  currentPassword: 'Password saat ini',
  newPassword: 'Password baru',
  passwordChanged: 'Password sudah diganti',
  lockNow: 'Kunci sekarang',
  lockNowSubtitle: 'Sebelum perangkat diserahkan ke kasir',
  cardKey: {
    title: 'Buat ulang kunci kartu',
    explanation:
      'Lakukan hanya jika file cadangan jatuh ke tangan yang salah. Untuk satu kartu yang hilang, ganti kartunya di halaman santri.',
    warningTitle: 'Semua kartu lama tidak akan berlaku',
    warningMessage: 'Semua santri perlu kartu baru. Saldo tidak berubah.',
    confirm: 'Buat ulang kunci',
    doneTitle: 'Kunci kartu sudah diganti',
    doneMessage:
      'Cetak kartu baru untuk semua santri. Lalu buat cadangan, karena cadangan lama masih berisi kunci lama.',
    printAll: 'Cetak semua kartu',
    later: 'Nanti saja',
  },
  about: 'Tentang',
  version: 'Versi {{version}}',
  privacyTitle: 'Data hanya ada di perangkat ini',
  privacyMessage:
    'Tanpa akun dan tanpa server. Tanpa cadangan, data yang hilang tidak dapat dikembalikan.',
  balanceTitle: 'Saldo hanya berlaku di kantin',
  balanceMessage:
    'Saldo bukan uang elektronik dan tidak terhubung ke bank, dompet digital, atau QRIS.',
};
