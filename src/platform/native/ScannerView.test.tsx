import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScannerView} from './ScannerView';

jest.mock('react-native-camera-kit', () => ({
  Camera: 'Camera',
  CameraType: {Front: 'front', Back: 'back'},
}));

function renderScanner(props) {
  render(<ScannerView codeKinds={['qr']} isTorchOn={false} cameraFacing="back" {...props} />);
  return screen.root;
}

it('reports the text of a code', () => {
  const onReadCode = jest.fn();

  fireEvent(renderScanner({onReadCode}), 'readCode', {
    nativeEvent: {codeStringValue: 'KP1.abc', codeFormat: 'qr'},
  });

  expect(onReadCode).toHaveBeenCalledWith('KP1.abc');
});

it('ignores a code without text', () => {
  const onReadCode = jest.fn();

  fireEvent(renderScanner({onReadCode}), 'readCode', {
    nativeEvent: {codeStringValue: null, codeFormat: 'qr'},
  });

  expect(onReadCode).not.toHaveBeenCalled();
});

it('scans only QR codes when asked for cards', () => {
  expect(renderScanner({codeKinds: ['qr']}).props.allowedBarcodeTypes).toEqual(['qr']);
});

it('scans product barcodes and QR codes together', () => {
  expect(renderScanner({codeKinds: ['barcode', 'qr']}).props.allowedBarcodeTypes).toEqual(
    expect.arrayContaining(['ean-13', 'upc-a', 'qr']),
  );
});

it('passes on the torch and the camera choice', () => {
  expect(renderScanner({isTorchOn: true, cameraFacing: 'front'}).props).toMatchObject({
    torchMode: 'on',
    cameraType: 'front',
  });
});
