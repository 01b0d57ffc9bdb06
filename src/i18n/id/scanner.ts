import type {scanner as english} from '../en/scanner';

export const scanner: typeof english = {
  turnTorchOn: 'Nyalakan senter',
  turnTorchOff: 'Matikan senter',
  switchCamera: 'Ganti kamera',
  deniedTitle: 'Akses kamera belum diizinkan',
  deniedMessage:
    'Sangu memakai kamera hanya untuk membaca barcode dan kartu santri. Izinkan lewat pengaturan perangkat.',
  openSettings: 'Buka pengaturan',
  title: 'Scan Barcode',
  hint: 'Arahkan ke barcode atau kartu santri',
  added: '{{price, rupiah}} · {{qty, number}} di keranjang',
  notFoundMessage: 'Cari lewat nama, atau minta admin menyimpan barcode-nya.',
  searchByName: 'Cari lewat nama',
};
