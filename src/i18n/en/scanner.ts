export const scanner = {
  turnTorchOn: 'Turn torch on',
  turnTorchOff: 'Turn torch off',
  switchCamera: 'Switch camera',
  deniedTitle: 'Camera access is off',
  deniedMessage:
    'Sangu uses the camera only to read barcodes and student cards. Allow it in the device settings.',
  openSettings: 'Open settings',
  title: 'Barcode Scanner',
  hint: 'Point at a product barcode or a student card',
  added: '{{productName}} added',
  quantityInCart: '{{qty, number}} in the cart · {{lineTotal, rupiah}}',
  unknownBarcode: 'No product has the barcode {{barcode}}.',
  emptyCart: 'Scanned products appear here.',
};
