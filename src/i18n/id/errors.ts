import type {errors as english} from '../en/errors';

export const errors: typeof english = {
  storage: {
    diskFull:
      'Penyimpanan perangkat penuh, jadi tidak ada yang tercatat. Kosongkan sebagian ruang, lalu coba lagi.',
    corrupt: 'Data di perangkat ini rusak, jadi tidak ada yang tercatat. Pulihkan dari cadangan.',
    constraint: 'Perubahan ini bentrok dengan data tersimpan, jadi tidak ada yang tercatat.',
    io: 'Penyimpanan perangkat gagal dibaca atau ditulis, jadi tidak ada yang tercatat. Coba lagi.',
  },
  load: {
    diskFull: 'Penyimpanan perangkat penuh. Kosongkan sebagian, lalu coba lagi.',
    corrupt: 'Data di perangkat ini rusak. Pulihkan dari cadangan.',
    io: 'Penyimpanan perangkat tidak dapat dibaca. Data Anda tidak berubah.',
  },
  notFound: {
    product: 'Produk tidak ditemukan',
    student: 'Santri tidak ditemukan',
    sale: 'Transaksi tidak ditemukan',
  },
  wrongPassword_one: 'Password salah. Sisa {{count}} percobaan.',
  wrongPassword_other: 'Password salah. Sisa {{count}} percobaan.',
  lockedOut_one: 'Terlalu sering salah. Coba lagi dalam {{count}} detik.',
  lockedOut_other: 'Terlalu sering salah. Coba lagi dalam {{count}} detik.',
  duplicateBarcode: 'Barcode ini sudah dipakai oleh {{productName}}',
  duplicateStudentNo: 'NIS ini sudah dipakai oleh {{studentName}}',
  insufficientStock: 'Stok hanya {{stock, number}}',
  productInactive: '{{productName}} sudah tidak dijual',
  productDeleted: 'Ada produk di keranjang yang sudah dihapus',
  totalChanged:
    'Ada harga yang berubah, jadi totalnya kini {{total, rupiah}}, bukan {{expectedTotal, rupiah}}. Tidak ada yang tercatat.',
  insufficientCash: 'Kurang {{shortfall, rupiah}}',
  changeLimit: 'Kembalian maksimal {{maxChange, rupiah}}. Periksa uang yang diterima.',
  insufficientBalance: 'Saldo tidak cukup',
  inactiveStudent: '{{studentName}} berstatus nonaktif',
  foreignCard: 'Kartu bukan dari pondok ini',
  replacedCard: 'Kartu sudah diganti',
  unknownCard: 'Kartu tidak cocok dengan santri mana pun',
  unknown: 'Terjadi kesalahan. Coba lagi.',
};
