import type {setup as english} from '../en/setup';

export const setup: typeof english = {
  tagline: 'Kasir kantin yang bekerja tanpa internet',
  step: 'Langkah {{stepNumber}} dari {{stepCount}}',
  continue: 'Lanjut',
  finish: 'Mulai pakai Sangu',
  schoolTitle: 'Pondok Anda',
  schoolName: 'Nama pondok',
  addLogo: 'Tambah logo',
  changeLogo: 'Ganti logo',
  logoHint: 'Opsional. Dicetak di kartu dan struk.',
  restoreTitle: 'Pindah ke HP baru?',
  restoreSubtitle: 'Pulihkan dari file cadangan',
  passwordTitle: 'Password admin',
  password: 'Password',
  passwordHint: 'Minimal {{minPasswordLength}} karakter. Melindungi saldo, harga, dan laporan.',
  confirmation: 'Ulangi password',
  recoveryTitle: 'Password ini tidak dapat dipulihkan',
  recoveryMessage: 'Catat dan simpan di tempat yang aman.',
  thresholdTitle: 'Peringatan stok menipis',
  thresholdExplanation:
    'Produk muncul di Beranda jika stoknya sama dengan atau di bawah angka ini.',
  threshold: 'Batas stok menipis',
  thresholdHint: 'Tiap produk juga bisa punya batas sendiri.',
};
