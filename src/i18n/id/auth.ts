import type {auth as english} from '../en/auth';

export const auth: typeof english = {
  title: 'Buka Kunci Admin',
  heading: 'Khusus admin',
  explanation: 'Masukkan password admin untuk melanjutkan.',
  adminPassword: 'Password admin',
  unlock: 'Buka kunci',
  lockedOutTitle: 'Terlalu sering salah',
  lockedOutMessage_one: 'Coba lagi dalam {{count}} detik.',
  lockedOutMessage_other: 'Coba lagi dalam {{count}} detik.',
};
