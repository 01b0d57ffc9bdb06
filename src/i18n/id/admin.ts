import type {admin as english} from '../en/admin';

export const admin: typeof english = {
  lockedTitle: 'Terkunci',
  lockedMessage: 'Menu ini memerlukan password admin.',
  unlockedTitle: 'Terbuka',
  unlockedMessage: 'Otomatis terkunci jika 10 menit tidak dipakai.',
  lockNow: 'Kunci',
  areas: {
    topUp: {
      title: 'Isi Saldo',
      description: 'Tambah saldo santri',
    },
    students: {
      title: 'Santri',
      description: 'Data, saldo, dan mutasi',
    },
    products: {
      title: 'Produk',
      description: 'Harga, foto, dan barcode',
    },
    stock: {
      title: 'Tambah Stok',
      description: 'Stok masuk, keluar, dan riwayat',
    },
    cards: {
      title: 'Kartu',
      description: 'Cetak kartu QR santri',
    },
    reports: {
      title: 'Laporan',
      description: 'Omzet harian dan bulanan',
    },
    backup: {
      title: 'Cadangan',
      description: 'Cadangkan atau pulihkan data',
    },
    settings: {
      title: 'Pengaturan',
      description: 'Pondok, password, dan tampilan',
    },
  },
};
