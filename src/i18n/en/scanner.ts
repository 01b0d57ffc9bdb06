export const scanner = {
  turnTorchOn: 'Turn torch on',
  turnTorchOff: 'Turn torch off',
  switchCamera: 'Switch camera',
  deniedTitle: 'Camera access is off',
  deniedMessage:
    'Sangu uses the camera only to read barcodes and student cards. Allow it in the device settings.',
  openSettings: 'Open settings',
  title: 'Barcode Scanner',
  hint: 'Point at a barcode or a student card',
  added: '{{price, rupiah}} · {{qty, number}} in the cart',
  notFoundMessage: 'Search for it by name, or ask the admin to save its barcode.',
  searchByName: 'Search by name',
};
