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
  hint: 'Arahkan ke barcode produk atau kartu santri',
  added: '{{productName}} ditambahkan',
  quantityInCart: '{{qty, number}} di keranjang · {{lineTotal, rupiah}}',
  unknownBarcode: 'Tidak ada produk dengan barcode {{barcode}}.',
  emptyCart: 'Produk yang di-scan muncul di sini.',
};
