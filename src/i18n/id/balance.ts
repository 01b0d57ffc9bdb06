import type {balance as english} from '../en/balance';

export const balance: typeof english = {
  amount: 'Nominal',
  balanceBefore: 'Saldo sebelumnya',
  balanceAfter: 'Saldo menjadi',
  newBalance: 'Saldo sekarang',
  topUp: {
    title: 'Isi Saldo',
    notePlaceholder: 'Misalnya uang saku Januari',
    confirm: 'Konfirmasi isi saldo',
    recorded: 'Saldo berhasil diisi',
  },
  adjustment: {
    title: 'Koreksi Saldo',
    add: 'Tambah',
    subtract: 'Kurangi',
    wholeBalance: 'Seluruh saldo',
    reason: 'Alasan',
    reasonPlaceholder: 'Misalnya terpotong dua kali',
    exceedsBalance: 'Saldo tidak boleh minus. Kurangi paling banyak {{balance, rupiah}}.',
    confirm: 'Konfirmasi koreksi',
    recorded: 'Koreksi berhasil dicatat',
  },
};
