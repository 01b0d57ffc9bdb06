import {useEffect, useEffectEvent, type ReactElement} from 'react';
import type {ScannerViewProps} from '../../../src/platform/types';
import {registerScanner} from './scannerStore';

/** Stands in for the camera image. `ScannerControls` supplies the codes. */
export function ScannerView({isTorchOn, onReadCode}: ScannerViewProps): ReactElement {
  const readCode = useEffectEvent(onReadCode);
  useEffect(() => registerScanner(code => readCode(code)), []);

  const centerColor = isTorchOn ? '#78716c' : '#3f3f46';
  const background = `radial-gradient(circle at 50% 42%, ${centerColor}, #0c0a09 85%)`;
  return <div style={{position: 'absolute', inset: 0, background}} />;
}
