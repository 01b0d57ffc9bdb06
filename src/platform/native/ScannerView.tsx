import {Suspense, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, CameraType, type CodeFormat} from 'react-native-camera-kit';
import type {CodeKind, ScannerViewProps} from '../types';

const SCAN_THROTTLE_MILLISECONDS = 300;

const CODE_FORMATS: Record<CodeKind, CodeFormat[]> = {
  // iOS has no `upc-a` and reports those codes as `ean-13` with a leading zero.
  barcode: ['ean-13', 'ean-8', 'upc-a', 'upc-e', 'code-128', 'code-39'],
  qr: ['qr'],
};

export function ScannerView({
  codeKinds,
  isTorchOn,
  cameraFacing,
  onReadCode,
}: ScannerViewProps): ReactElement {
  return (
    // The library loads Camera lazily.
    <Suspense>
      <Camera
        style={StyleSheet.absoluteFill}
        resizeMode="cover"
        cameraType={cameraFacing === 'front' ? CameraType.Front : CameraType.Back}
        torchMode={isTorchOn ? 'on' : 'off'}
        scanBarcode
        scanThrottleDelay={SCAN_THROTTLE_MILLISECONDS}
        allowedBarcodeTypes={codeKinds.flatMap(kind => CODE_FORMATS[kind])}
        onReadCode={({nativeEvent}) => {
          // Android reports null for a code whose content is not text.
          if (nativeEvent.codeStringValue) {
            onReadCode(nativeEvent.codeStringValue);
          }
        }}
      />
    </Suspense>
  );
}
