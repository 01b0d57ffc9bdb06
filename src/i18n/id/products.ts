import type {products as english} from '../en/products';

export const products: typeof english = {
  title: 'Produk',
  searchPlaceholder: 'Cari nama atau barcode',
  scanBarcode: 'Scan barcode',
  scanHint: 'Arahkan kamera ke barcode pada kemasan.',
  add: 'Tambah produk',
  emptyTitle: 'Belum ada produk',
  emptyMessage: 'Tambahkan dagangan kantin, lalu isi stoknya untuk mulai berjualan.',
  lowStock: 'Stok menipis',
  form: {
    newTitle: 'Produk Baru',
    editTitle: 'Ubah Produk',
    addPhoto: 'Tambah foto',
    changePhoto: 'Ganti foto',
    photoHint: 'Opsional. Tampil di layar kasir.',
    name: 'Nama produk',
    price: 'Harga jual',
    priceHint: 'Transaksi lama tetap memakai harga saat dijual.',
    barcode: 'Barcode (opsional)',
    threshold: 'Batas stok menipis (opsional)',
    thresholdHint: 'Kosongkan untuk memakai batas umum, yaitu {{threshold, number}}.',
    activeHint: 'Produk nonaktif tidak tampil di kasir.',
    stockTitle: 'Stok dan riwayat',
    saved: '{{name}} disimpan',
  },
  delete: {
    action: 'Hapus produk',
    title: 'Hapus {{name}}?',
    message: 'Produk ini belum punya riwayat penjualan atau stok, jadi akan dihapus permanen.',
    confirm: 'Hapus',
  },
  deactivate: {
    action: 'Nonaktifkan produk',
    title: 'Nonaktifkan {{name}}?',
    message:
      'Produk ini sudah punya riwayat, jadi tidak bisa dihapus. Produk tidak akan tampil di kasir, dan bisa diaktifkan lagi kapan saja.',
    confirm: 'Nonaktifkan',
  },
  deleted: '{{name}} dihapus',
  deactivated: '{{name}} dinonaktifkan',
};
