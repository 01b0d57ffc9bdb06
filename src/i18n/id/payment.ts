import type {payment as english} from '../en/payment';

export const payment: typeof english = {
  cashTitle: 'Bayar Tunai',
  received: 'Diterima',
  change: 'Kembalian',
  shortBy: 'Kurang',
  exactAmount: 'Uang Pas',
  backspace: 'Hapus angka terakhir',
  confirm: 'Konfirmasi pembayaran',
  balanceTitle: 'Bayar dengan Saldo',
  balanceCheckTitle: 'Cek Saldo',
  scanHint: 'Arahkan ke kartu santri',
  typeStudentNo: 'Ketik NIS',
  typeStudentNoMessage: 'Membayar tanpa kartu memerlukan password admin.',
  studentNo: 'NIS',
  findStudent: 'Cari santri',
  unknownStudentNo: 'Tidak ada santri dengan NIS ini',
  thisSale: 'Belanja ini',
  balanceAfter: 'Sisa saldo',
  charge: 'Potong saldo {{total, rupiah}}',
  scanAnotherCard: 'Scan kartu lain',
  payWithCash: 'Bayar tunai',
  backToCart: 'Kembali ke keranjang',
  advice: {
    insufficientBalance:
      'Kurang {{shortfall, rupiah}}. Saldo tidak dipotong dan keranjang tetap tersimpan.',
    inactiveStudent: 'Saldo ini tidak bisa dipakai sampai admin mengaktifkan santrinya.',
    foreignCard:
      'Saldo tidak dipotong. Jika santri ini dari pondok kita, admin bisa mencetak kartu baru.',
    replacedCard:
      'Kartu {{studentName}} ini sudah diblokir. Pakai kartu barunya. Saldo tidak dipotong.',
    unknownCard:
      'Kartu ini dicetak untuk NIS {{studentNo}}. Saldo tidak dipotong. Admin bisa mencetak kartu baru.',
  },
};
