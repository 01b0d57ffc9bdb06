import type {dashboard as english} from '../en/dashboard';

export const dashboard: typeof english = {
  todaySales: 'Penjualan hari ini',
  salesByHour: 'Penjualan per jam',
  adminLocked: 'Menu admin terkunci',
  tiles: {
    transactions: 'Transaksi',
    students: 'Santri',
    products: 'Produk',
  },
  firstSteps: {
    title: 'Langkah awal',
    progress: '{{doneCount}} dari {{stepCount}} selesai',
    hasProduct: {title: 'Tambah produk', description: 'Nama, harga, dan fotonya'},
    hasStock: {title: 'Tambah stok', description: 'Produk bisa dijual jika ada stok'},
    hasStudent: {title: 'Tambah santri', description: 'Untuk pembayaran dengan kartu'},
    hasBackup: {title: 'Buat cadangan', description: 'Simpan salinan di luar perangkat ini'},
  },
  lowStock: {
    title: 'Stok menipis',
    productCount_one: '{{count, number}} produk',
    productCount_other: '{{count, number}} produk',
    showAll: 'Lihat semua {{productCount, number}} produk',
    emptyTitle: 'Tidak ada stok menipis',
    emptyMessage: 'Produk yang perlu ditambah muncul di sini.',
  },
};
