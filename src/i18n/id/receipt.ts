import type {receipt as english} from '../en/receipt';

export const receipt: typeof english = {
  title: 'Struk',
  paymentReceived: 'Pembayaran diterima',
  change: 'Kembalian',
  balanceAfter: 'Sisa saldo',
  newSale: 'Transaksi Baru',
  receiptNo: 'No. struk',
  time: 'Waktu',
  tendered: 'Uang diterima',
  student: 'Santri',
  preview: 'Pratinjau struk',
  failedTitle: 'Transaksi tersimpan, tetapi struk gagal ditampilkan',
};
