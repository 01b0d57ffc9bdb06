import {useEffect, useState, useSyncExternalStore, type ReactElement} from 'react';
import type {SampleCode} from '../../protocol';
import {callServer} from '../serverClient';
import {setCameraPermission} from './device';
import {isScannerOpen, scanCode, subscribeToScanner} from './scannerStore';

function ScannerForm(): ReactElement {
  const [sampleCodes, setSampleCodes] = useState<SampleCode[]>([]);
  useEffect(() => {
    void callServer<SampleCode[]>('scanner.listSampleCodes').then(setSampleCodes);
  }, []);

  return (
    <form action={form => scanCode(String(form.get('code')))}>
      <select aria-label="Sample code" value="" onChange={event => scanCode(event.target.value)}>
        <option value="">Scan a sample…</option>
        {sampleCodes.map(({label, code}) => (
          <option key={code} value={code}>
            {label}
          </option>
        ))}
      </select>
      <input name="code" aria-label="Code" placeholder="Type a code" autoComplete="off" required />
      <button>Scan</button>
      <button type="button" onClick={() => setCameraPermission(false)}>
        Deny camera permission
      </button>
    </form>
  );
}

/** Rendered outside the app's tree while a scanner view is mounted. */
export function ScannerControls({isFloating}: {isFloating: boolean}): ReactElement | null {
  const isOpen = useSyncExternalStore(subscribeToScanner, isScannerOpen);
  if (!isOpen) {
    return null;
  }
  return (
    <details open className={isFloating ? 'controls floating' : undefined}>
      <summary>Scanner stand-in</summary>
      <ScannerForm />
    </details>
  );
}
