import type {stock as english} from '../en/stock';

export const stock: typeof english = {
  title: 'Tambah Stok',
  directions: {in: 'Stok masuk', out: 'Stok keluar', sale: 'Penjualan'},
  quantity: 'Jumlah',
  stockAfter: 'Stok menjadi',
  notePlaceholder: {in: 'Misalnya nama pemasok', out: 'Misalnya kedaluwarsa atau rusak'},
  confirm: {in: 'Tambah stok', out: 'Kurangi stok'},
  recorded: 'Stok {{name}} sekarang {{stock, number}}',
  emptyTitle: 'Belum ada riwayat stok',
  emptyMessage: 'Stok masuk, stok keluar, dan penjualan produk ini akan tampil di sini.',
  firstStockMessage: 'Isi stoknya sekarang agar bisa dijual di kasir.',
  later: 'Nanti saja',
};
