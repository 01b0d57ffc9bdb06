import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {OPEN_PROFILE_METHOD, type ProfileDirectories} from '../protocol';
import {applyFontScale} from './applyFontScale';
import {createPreviewPlatform} from './createPreviewPlatform';
import {clearFaults, injectFault} from './faults';
import {options} from './options';
import {callServer, getPendingCallCount, onDisplaced} from './serverClient';
import {deviceEvents} from './standIns/device';
import {ScannerControls} from './standIns/ScannerControls';
import {isScannerOpen, scanCode} from './standIns/scannerStore';

const root = createRoot(document.getElementById('root') as HTMLElement);

function showNotice(text: string): void {
  root.render(<p className="notice">{text}</p>);
}

/** The controls go beside the device frame when there is one, and float over the app otherwise. */
function showScannerControls(): void {
  const shellContainer = parent.document.getElementById('scanner-controls');
  const container = document.createElement('div');
  if (shellContainer) {
    shellContainer.replaceChildren(container);
  } else {
    document.body.append(container);
  }
  createRoot(container).render(<ScannerControls isFloating={!shellContainer} />);
}

async function startApp(): Promise<void> {
  const [directories] = await Promise.all([
    callServer<ProfileDirectories>(OPEN_PROFILE_METHOD, options.profileName, options.scenario),
    // A phone has its fonts before the first frame, so text is never measured in a fallback.
    ...Array.from(document.fonts, font => font.load()),
  ]);
  root.render(<App platform={createPreviewPlatform(directories)} />);
}

window.previewControls = {
  isScannerOpen,
  scanCode,
  injectFault,
  clearFaults,
  getPendingCallCount,
  getDeviceEvents: () => deviceEvents,
};

document.body.classList.toggle('with-insets', options.hasInsets);
applyFontScale(options.fontScale);
if (!options.areControlsHidden) {
  showScannerControls();
}
onDisplaced(() => showNotice('This install is open in another tab. Reload to use it here.'));
startApp().catch((error: unknown) => showNotice(`The preview could not start. ${error}`));
