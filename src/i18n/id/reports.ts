import type {reports as english} from '../en/reports';

export const reports: typeof english = {
  title: 'Laporan',
  daily: {
    tab: 'Harian',
    previous: 'Hari sebelumnya',
    next: 'Hari berikutnya',
    pick: 'Pilih tanggal',
    noSalesTitle: 'Tidak ada penjualan',
    noSalesMessage: 'Gunakan panah atau kalender untuk melihat hari lain.',
  },
  monthly: {
    tab: 'Bulanan',
    previous: 'Bulan sebelumnya',
    next: 'Bulan berikutnya',
    pick: 'Pilih bulan',
    noSalesTitle: 'Tidak ada penjualan',
    noSalesMessage: 'Gunakan panah atau kalender untuk melihat bulan lain.',
  },
  unitsSold: '{{unitCount, number}} terjual',
  cashReceivedNote: 'Untuk mencocokkan laci kas',
  adjustmentsNote: 'Bukan omzet. Perhitungkan jika menyangkut uang di laci.',
  share: 'Bagikan PDF',
  preparingPdf: 'Menyiapkan PDF',
  shareFailedTitle: 'PDF gagal dibagikan',
  shareFailedMessage: 'Pastikan ruang penyimpanan masih cukup.',
};
